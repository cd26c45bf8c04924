package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// RequestCode mails a one-time code.
func (s *Server) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	return api.RequestCode204Response{}, s.Accounts.RequestCode(ctx, getClientIP(ctx), request.Body.Email)
}

// SignUp creates an account.
func (s *Server) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	session, err := s.Accounts.SignUp(ctx, getClientIP(ctx), *request.Body)
	return api.SignUp201JSONResponse(session), err
}

// SignIn starts a session with a password.
func (s *Server) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	session, err := s.Accounts.SignIn(ctx, getClientIP(ctx), *request.Body)
	return api.SignIn200JSONResponse(session), err
}

// VerifyCode starts a session with a one-time code.
func (s *Server) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	session, err := s.Accounts.VerifyCode(ctx, getClientIP(ctx), *request.Body)
	return api.VerifyCode200JSONResponse(session), err
}

// SignOut revokes the current session.
func (s *Server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Accounts.SignOut(ctx, getActor(ctx))
}

// GetMe returns the signed-in user.
func (s *Server) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := s.Accounts.GetUser(ctx, getActor(ctx))
	return api.GetMe200JSONResponse(user), err
}

// UpdateMe changes the signed-in user's name, time zone or password.
func (s *Server) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := s.Accounts.UpdateUser(ctx, getActor(ctx), *request.Body)
	return api.UpdateMe200JSONResponse(user), err
}

// DeleteMe deletes the signed-in user's account.
func (s *Server) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	return api.DeleteMe204Response{}, s.Accounts.Delete(ctx, getActor(ctx))
}
