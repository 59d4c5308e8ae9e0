package api

import (
	"context"
	"net/http"
	"strings"

	"faxroom/server/internal/workspace"
)

// accessLevel is what a route requires of its caller. Features check the owner's role themselves.
type accessLevel int

const (
	// accessSubscribed is the default, so a route that is missing below gets the strictest level.
	accessSubscribed accessLevel = iota
	accessMember
	accessAccount
	accessSigned
	accessPublic
)

var accessLevelByRoute = map[string]accessLevel{
	"GET /healthz":                     accessPublic,
	"POST /auth/email":                 accessPublic,
	"GET /auth/link":                   accessPublic,
	"POST /auth/verify":                accessPublic,
	"POST /billing/events":             accessSigned,
	"POST /provider-webhooks/{secret}": accessPublic,

	"DELETE /auth/session":           accessAccount,
	"GET /me":                        accessAccount,
	"PATCH /me":                      accessAccount,
	"DELETE /me":                     accessAccount,
	"PUT /device":                    accessAccount,
	"POST /workspaces":               accessAccount,
	"POST /invitations/{id}/accept":  accessAccount,
	"POST /invitations/{id}/decline": accessAccount,
	"GET /subscription":              accessAccount,
	"GET /support":                   accessAccount,
	"POST /support":                  accessAccount,

	// Settings and the Paywall stay reachable after the subscription has expired.
	"PATCH /workspace":           accessMember,
	"DELETE /workspace":          accessMember,
	"PUT /workspace/credentials": accessMember,
	"PUT /workspace/owner":       accessMember,
	"GET /members":               accessMember,
	"POST /members":              accessMember,
	"DELETE /members/{id}":       accessMember,
	"POST /members/{id}/resend":  accessMember,
	"GET /settings":              accessMember,
	"PATCH /settings":            accessMember,
	"POST /subscription/trial":   accessMember,
	"POST /subscription/cancel":  accessMember,
	"GET /spam-numbers":          accessMember,
	"POST /spam-numbers":         accessMember,
	"DELETE /spam-numbers/{id}":  accessMember,
	"GET /exclusions":            accessMember,
	"POST /exclusions":           accessMember,
	"DELETE /exclusions/{id}":    accessMember,
}

type actorKey struct{}

// getActor returns the caller of a route that is not public.
func getActor(ctx context.Context) workspace.Actor {
	return ctx.Value(actorKey{}).(workspace.Actor)
}

// requireAccess refuses a caller below the route's accessLevel before the body is read.
func (s *Server) requireAccess(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx := r.Context()
		var err error
		switch level := accessLevelByRoute[r.Pattern]; level {
		case accessPublic:
			ctx = context.WithValue(ctx, clientAddressKey{}, resolveClientAddress(r, s.TrustedProxies))
		case accessSigned:
			err = verifySignature(r, s.BillingWebhookSecret)
		default:
			var actor workspace.Actor
			actor, err = s.authorize(r, level)
			ctx = context.WithValue(ctx, actorKey{}, actor)
		}
		if err != nil {
			s.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func (s *Server) authorize(r *http.Request, level accessLevel) (workspace.Actor, error) {
	sessionID, err := s.Auth.ParseToken(strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
	if err != nil {
		return workspace.Actor{}, err
	}
	actor, err := s.Workspaces.GetActor(r.Context(), sessionID)
	switch {
	case err != nil || level == accessAccount:
		return actor, err
	case level == accessMember:
		return actor, actor.RequireMember()
	default:
		return actor, actor.RequireSubscription()
	}
}
