package httpapi

import (
	"context"
	"fmt"

	"ovalo.app/server/internal/quota"
)

// GetHealth checks the database. The models need no check: they load before the server listens.
func (h *handlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	_, ctx = unwrapContext(ctx)
	ctx, cancel := context.WithTimeout(ctx, h.options.HealthTimeout)
	defer cancel()
	if err := h.Database.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", quota.ErrStoreUnavailable, err)
	}
	return GetHealth200JSONResponse{ModelVersion: h.Analyzer.ModelVersion()}, nil
}
