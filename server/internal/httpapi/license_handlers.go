package httpapi

import (
	"context"

	"readback/api"
	"readback/internal/license"
	"readback/internal/problem"
)

// GetLicense implements api.StrictServerInterface.
func (s *Server) GetLicense(ctx context.Context, _ api.GetLicenseRequestObject) (api.GetLicenseResponseObject, error) {
	current, err := license.Get(ctx, s.Queries, getCaller(ctx).AgencyID, s.Clock.Now())
	if err != nil {
		return nil, err
	}
	if current == nil {
		return nil, problem.New(api.ProblemCodeLicenseMissing, "the agency has no license")
	}
	return api.GetLicense200JSONResponse(*current), nil
}
