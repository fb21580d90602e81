package httpapi

import (
	"context"

	"readback/api"
)

func (s *Server) UpdateWatchDevice(ctx context.Context, request api.UpdateWatchDeviceRequestObject) (api.UpdateWatchDeviceResponseObject, error) {
	watch, err := s.HeartRate.UpdateWatch(ctx, getCaller(ctx), *request.Body)
	return api.UpdateWatchDevice200JSONResponse(watch), err
}

func (s *Server) GetHrSettings(ctx context.Context, _ api.GetHrSettingsRequestObject) (api.GetHrSettingsResponseObject, error) {
	settings, err := s.HeartRate.GetSnapshotSettings(ctx, s.Queries, getCaller(ctx))
	return api.GetHrSettings200JSONResponse{HrSettingsResponseJSONResponse: api.HrSettingsResponseJSONResponse(settings)}, err
}

func (s *Server) UpdateHrSettings(ctx context.Context, request api.UpdateHrSettingsRequestObject) (api.UpdateHrSettingsResponseObject, error) {
	settings, err := s.HeartRate.UpdateSettings(ctx, getCaller(ctx), *request.Body)
	return api.UpdateHrSettings200JSONResponse{HrSettingsResponseJSONResponse: api.HrSettingsResponseJSONResponse(settings)}, err
}

func (s *Server) CreateHrSamples(ctx context.Context, request api.CreateHrSamplesRequestObject) (api.CreateHrSamplesResponseObject, error) {
	result, err := s.HeartRate.StoreSamples(ctx, getCaller(ctx), request.Body.Samples)
	return api.CreateHrSamples200JSONResponse(result), err
}

func (s *Server) ListUserHrSamples(ctx context.Context, request api.ListUserHrSamplesRequestObject) (api.ListUserHrSamplesResponseObject, error) {
	page, err := s.HeartRate.ListSamples(ctx, getCaller(ctx), request.ID, request.Params)
	return api.ListUserHrSamples200JSONResponse(page), err
}

func (s *Server) CreateHrAlert(ctx context.Context, request api.CreateHrAlertRequestObject) (api.CreateHrAlertResponseObject, error) {
	alert, err := s.HeartRate.RaiseAlert(ctx, getCaller(ctx), *request.Body)
	return api.CreateHrAlert200JSONResponse{HrAlertResponseJSONResponse: api.HrAlertResponseJSONResponse(alert)}, err
}

func (s *Server) ListHrAlerts(ctx context.Context, request api.ListHrAlertsRequestObject) (api.ListHrAlertsResponseObject, error) {
	page, err := s.HeartRate.ListAlerts(ctx, getCaller(ctx), request.Params)
	return api.ListHrAlerts200JSONResponse(page), err
}

func (s *Server) AcknowledgeHrAlert(ctx context.Context, request api.AcknowledgeHrAlertRequestObject) (api.AcknowledgeHrAlertResponseObject, error) {
	alert, err := s.HeartRate.AcknowledgeAlert(ctx, getCaller(ctx), request.ID)
	return api.AcknowledgeHrAlert200JSONResponse{HrAlertResponseJSONResponse: api.HrAlertResponseJSONResponse(alert)}, err
}
