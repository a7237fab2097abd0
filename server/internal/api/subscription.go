package api

import (
	"context"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/subscription"
)

func (s *server) GetSubscription(c context.Context, _ oapi.GetSubscriptionRequestObject) (oapi.GetSubscriptionResponseObject, error) {
	ctx, user := unwrapContext(c)
	status, err := s.Subscriptions.GetStatus(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetSubscription200JSONResponse(toSubscription(status)), nil
}

func (s *server) SubmitReceipt(c context.Context, request oapi.SubmitReceiptRequestObject) (oapi.SubmitReceiptResponseObject, error) {
	ctx, user := unwrapContext(c)
	status, err := s.Subscriptions.SubmitReceipt(ctx, user.ID, request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return oapi.SubmitReceipt200JSONResponse(toSubscription(status)), nil
}

func (s *server) RefreshSubscription(c context.Context, _ oapi.RefreshSubscriptionRequestObject) (oapi.RefreshSubscriptionResponseObject, error) {
	ctx, user := unwrapContext(c)
	status, err := s.Subscriptions.RefreshStatus(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	return oapi.RefreshSubscription200JSONResponse(toSubscription(status)), nil
}

func toSubscription(status subscription.Status) oapi.Subscription {
	return oapi.Subscription{
		Premium:     status.IsPremium,
		ProductID:   toNullable(status.ProductID),
		ExpiresAt:   toNullable(status.ExpiresAt),
		CanPurchase: status.CanPurchase,
	}
}
