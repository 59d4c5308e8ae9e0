package workspace

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/openapi"
	"faxroom/server/internal/subscription"
)

// GetSubscription returns the subscription that covers actor.
func (s *Service) GetSubscription(ctx context.Context, actor Actor) (openapi.SubscriptionState, error) {
	return subscription.Get(ctx, s.Pool, actor.AccountID)
}

// StartTrial starts the owner's one trial.
func (s *Service) StartTrial(ctx context.Context, actor Actor) (openapi.SubscriptionState, error) {
	return s.changeSubscription(ctx, actor, subscription.StartTrial)
}

// CancelSubscription cancels the owner's trial or subscription at its end.
func (s *Service) CancelSubscription(ctx context.Context, actor Actor) (openapi.SubscriptionState, error) {
	return s.changeSubscription(ctx, actor, subscription.Cancel)
}

// ApplyBillingEvent sets a paid period. The caller has verified that event comes from store billing
// or the operator.
func (s *Service) ApplyBillingEvent(ctx context.Context, event openapi.BillingEvent) error {
	holderID, err := subscription.FindHolder(ctx, s.Pool, event.AccountID)
	if err != nil {
		return err
	}
	return s.applyAccountChange(ctx, holderID, func(tx pgx.Tx) error { return subscription.ApplyEvent(ctx, tx, event) })
}

func (s *Service) changeSubscription(ctx context.Context, actor Actor, apply func(context.Context, pgx.Tx, uuid.UUID) error) (openapi.SubscriptionState, error) {
	if err := s.applyOwnerChange(ctx, actor, func(change Change) error { return apply(ctx, change, actor.AccountID) }); err != nil {
		return openapi.SubscriptionState{}, err
	}
	return s.GetSubscription(ctx, actor)
}
