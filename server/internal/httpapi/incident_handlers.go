package httpapi

import (
	"context"

	"readback/api"
)

// ListIncidents implements api.StrictServerInterface.
func (s *Server) ListIncidents(ctx context.Context, request api.ListIncidentsRequestObject) (api.ListIncidentsResponseObject, error) {
	page, err := s.Incidents.List(ctx, getCaller(ctx), request.Params)
	return api.ListIncidents200JSONResponse(page), err
}

// GetIncident implements api.StrictServerInterface.
func (s *Server) GetIncident(ctx context.Context, request api.GetIncidentRequestObject) (api.GetIncidentResponseObject, error) {
	incident, err := s.Incidents.Get(ctx, getCaller(ctx), request.ID)
	return api.GetIncident200JSONResponse{IncidentResponseJSONResponse: api.IncidentResponseJSONResponse(incident)}, err
}

// UpdateUnitStatus implements api.StrictServerInterface.
func (s *Server) UpdateUnitStatus(ctx context.Context, request api.UpdateUnitStatusRequestObject) (api.UpdateUnitStatusResponseObject, error) {
	incident, err := s.Incidents.SetUnitStatus(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.UpdateUnitStatus200JSONResponse{IncidentResponseJSONResponse: api.IncidentResponseJSONResponse(incident)}, err
}

// ListVehicles implements api.StrictServerInterface.
func (s *Server) ListVehicles(ctx context.Context, _ api.ListVehiclesRequestObject) (api.ListVehiclesResponseObject, error) {
	vehicles, err := s.Fleet.ListVehicles(ctx, getCaller(ctx).AgencyID)
	items := make([]api.Vehicle, len(vehicles))
	for index, vehicle := range vehicles {
		items[index] = vehicle.Vehicle
	}
	return api.ListVehicles200JSONResponse{Items: items}, err
}
