package api

import (
	"context"

	"faxroom/server/internal/auth"
	"faxroom/server/internal/openapi"
)

func (s *Server) RequestSignIn(ctx context.Context, request openapi.RequestSignInRequestObject) (openapi.RequestSignInResponseObject, error) {
	return openapi.RequestSignIn202Response{}, s.Auth.RequestSignIn(ctx, getClientAddress(ctx), request.Body.Email)
}

func (s *Server) GetSignInPage(_ context.Context, request openapi.GetSignInPageRequestObject) (openapi.GetSignInPageResponseObject, error) {
	page, err := auth.RenderLinkPage(request.Params.Token)
	return openapi.GetSignInPage200TextHTMLResponse{Body: page}, err
}

func (s *Server) VerifySignIn(ctx context.Context, request openapi.VerifySignInRequestObject) (openapi.VerifySignInResponseObject, error) {
	token, err := s.Auth.VerifySignIn(ctx, getClientAddress(ctx), *request.Body)
	return openapi.VerifySignIn200JSONResponse{Token: token}, err
}

func (s *Server) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	return openapi.SignOut204Response{}, s.Auth.SignOut(ctx, getActor(ctx).SessionID)
}
