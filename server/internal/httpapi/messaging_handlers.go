package httpapi

import (
	"context"

	"readback/api"
	"readback/internal/database"
	"readback/internal/database/store"
)

// ListConversations implements api.StrictServerInterface.
func (s *Server) ListConversations(ctx context.Context, _ api.ListConversationsRequestObject) (api.ListConversationsResponseObject, error) {
	var response api.ListConversations200JSONResponse
	err := database.ReadConsistently(ctx, s.Pool, func(queries *store.Queries) (err error) {
		response.Items, err = s.Messaging.ListConversations(ctx, queries, getCaller(ctx))
		return err
	})
	return response, err
}

// OpenDirectConversation implements api.StrictServerInterface.
func (s *Server) OpenDirectConversation(ctx context.Context, request api.OpenDirectConversationRequestObject) (api.OpenDirectConversationResponseObject, error) {
	conversation, err := s.Messaging.OpenDirectConversation(ctx, getCaller(ctx), request.Body.UserID)
	return api.OpenDirectConversation200JSONResponse(conversation), err
}

// ListMessages implements api.StrictServerInterface.
func (s *Server) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := s.Messaging.ListHistory(ctx, getCaller(ctx), request.ID, request.Params)
	return api.ListMessages200JSONResponse(page), err
}

// CreateMessage implements api.StrictServerInterface.
func (s *Server) CreateMessage(ctx context.Context, request api.CreateMessageRequestObject) (api.CreateMessageResponseObject, error) {
	message, err := s.Messaging.SendMessage(ctx, getCaller(ctx), *request.Body)
	return api.CreateMessage200JSONResponse(message), err
}

// CreateAck implements api.StrictServerInterface.
func (s *Server) CreateAck(ctx context.Context, request api.CreateAckRequestObject) (api.CreateAckResponseObject, error) {
	ack, err := s.Messaging.Acknowledge(ctx, getCaller(ctx), *request.Body)
	return api.CreateAck200JSONResponse(ack), err
}

// ReportReceipts implements api.StrictServerInterface.
func (s *Server) ReportReceipts(ctx context.Context, request api.ReportReceiptsRequestObject) (api.ReportReceiptsResponseObject, error) {
	return api.ReportReceipts204Response{}, s.Messaging.ReportReceipts(ctx, getCaller(ctx), request.Body.Receipts)
}
