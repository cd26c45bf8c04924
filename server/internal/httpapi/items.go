package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// ListItems lists a project's items.
func (s *Server) ListItems(ctx context.Context, request api.ListItemsRequestObject) (api.ListItemsResponseObject, error) {
	page, err := s.Items.List(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListItems200JSONResponse(page), err
}

// CreateItem adds an item to a project.
func (s *Server) CreateItem(ctx context.Context, request api.CreateItemRequestObject) (api.CreateItemResponseObject, error) {
	created, err := s.Items.Create(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CreateItem201JSONResponse(created), err
}

// GetItem returns one item.
func (s *Server) GetItem(ctx context.Context, request api.GetItemRequestObject) (api.GetItemResponseObject, error) {
	loaded, err := s.Items.Get(ctx, getActor(ctx), request.ID)
	return api.GetItem200JSONResponse(loaded), err
}

// UpdateItem changes an item's fields.
func (s *Server) UpdateItem(ctx context.Context, request api.UpdateItemRequestObject) (api.UpdateItemResponseObject, error) {
	updated, err := s.Items.Update(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateItem200JSONResponse(updated), err
}

// DeleteItem deletes an item, restorably.
func (s *Server) DeleteItem(ctx context.Context, request api.DeleteItemRequestObject) (api.DeleteItemResponseObject, error) {
	return api.DeleteItem204Response{}, s.Items.Delete(ctx, getActor(ctx), request.ID)
}

// RestoreItem restores a deleted item.
func (s *Server) RestoreItem(ctx context.Context, request api.RestoreItemRequestObject) (api.RestoreItemResponseObject, error) {
	restored, err := s.Items.Restore(ctx, getActor(ctx), request.ID)
	return api.RestoreItem200JSONResponse(restored), err
}

// ListDeletedItems lists a project's restorable items.
func (s *Server) ListDeletedItems(ctx context.Context, request api.ListDeletedItemsRequestObject) (api.ListDeletedItemsResponseObject, error) {
	page, err := s.Items.ListDeleted(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return api.ListDeletedItems200JSONResponse(page), err
}
