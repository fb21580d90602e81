package httpapi

import (
	"context"
	"fmt"
	"io"

	"github.com/gin-gonic/gin"

	"readback/api"
	"readback/internal/core"
	"readback/internal/fleet"
	"readback/internal/integration/payload"
)

// ReceiveIncidents implements api.StrictServerInterface.
func (s *Server) ReceiveIncidents(ctx context.Context, _ api.ReceiveIncidentsRequestObject) (api.ReceiveIncidentsResponseObject, error) {
	message, err := readIntegrationMessage(ctx)
	if err != nil {
		return nil, err
	}
	receipts, err := s.Incidents.Receive(ctx, getIntegrationCaller(ctx), message)
	return api.ReceiveIncidents200JSONResponse{Items: receipts}, err
}

// ReceiveVehiclePositions implements api.StrictServerInterface.
func (s *Server) ReceiveVehiclePositions(
	ctx context.Context, _ api.ReceiveVehiclePositionsRequestObject,
) (api.ReceiveVehiclePositionsResponseObject, error) {
	result, err := s.receivePositions(ctx, fleet.FormatBatch)
	return api.ReceiveVehiclePositions200JSONResponse{VehicleBatchResultResponseJSONResponse: result}, err
}

// ReceiveTraccarPosition implements api.StrictServerInterface.
func (s *Server) ReceiveTraccarPosition(
	ctx context.Context, _ api.ReceiveTraccarPositionRequestObject,
) (api.ReceiveTraccarPositionResponseObject, error) {
	result, err := s.receivePositions(ctx, fleet.FormatTraccar)
	return api.ReceiveTraccarPosition200JSONResponse{VehicleBatchResultResponseJSONResponse: result}, err
}

// ReceiveOsmAndQuery answers with an empty body, because a client reads any other as a command.
func (s *Server) ReceiveOsmAndQuery(ctx context.Context, _ api.ReceiveOsmAndQueryRequestObject) (api.ReceiveOsmAndQueryResponseObject, error) {
	_, err := s.receivePositions(ctx, fleet.FormatOsmAnd)
	return api.ReceiveOsmAndQuery200Response{}, err
}

// ReceiveOsmAndBody answers like ReceiveOsmAndQuery.
func (s *Server) ReceiveOsmAndBody(ctx context.Context, _ api.ReceiveOsmAndBodyRequestObject) (api.ReceiveOsmAndBodyResponseObject, error) {
	_, err := s.receivePositions(ctx, fleet.FormatOsmAnd)
	return api.ReceiveOsmAndBody200Response{}, err
}

func (s *Server) receivePositions(ctx context.Context, format fleet.Format) (api.VehicleBatchResultResponseJSONResponse, error) {
	message, err := readIntegrationMessage(ctx)
	if err != nil {
		return api.VehicleBatchResultResponseJSONResponse{}, err
	}
	result, err := s.Fleet.ReceivePositions(ctx, getIntegrationCaller(ctx), format, message)
	return api.VehicleBatchResultResponseJSONResponse(result), err
}

func readIntegrationMessage(ctx context.Context) (payload.Message, error) {
	request := getHTTPRequest(ctx)
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return payload.Message{}, fmt.Errorf("read request body: %w", err)
	}
	return payload.NewMessage(request.Header.Get("Content-Type"), body, request.URL.RawQuery)
}

// recordIntegrationError keeps any refusal of an authenticated integration's request, a license
// refusal included, because the sending system rarely shows it to anyone.
func (s *Server) recordIntegrationError(c *gin.Context) {
	c.Next()
	ctx := c.Request.Context()
	caller, isIntegration := ctx.Value(integrationKey{}).(core.IntegrationCaller)
	if failure := c.Errors.Last(); isIntegration && failure != nil {
		// The response may already be complete, and the sender gone.
		s.Integrations.RecordError(context.WithoutCancel(ctx), caller.IntegrationID, classifyError(failure.Err))
	}
}
