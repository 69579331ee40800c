// Package httpapi serves the API that openapi.yaml defines. It is the only package that imports Gin.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"ovalo.app/server/internal/analysis"
	"ovalo.app/server/internal/coach"
	"ovalo.app/server/internal/metrics"
	"ovalo.app/server/internal/quota"
	"ovalo.app/server/internal/recommendation"
	"ovalo.app/server/internal/upload"
	"ovalo.app/server/internal/workerpool"
)

// Analyzer measures a photo. It returns the errors of package analysis, or the error of ctx.
type Analyzer interface {
	Analyze(ctx context.Context, photo []byte) (analysis.Result, error)
	ModelVersion() string
}

// Coach answers a message. Reply does no I/O; PhraseReply may call a model server.
type Coach interface {
	Reply(ctx context.Context, request coach.Request) (coach.Reply, error)
	PhraseReply(ctx context.Context, message string, reply coach.Reply) coach.Reply
}

// Database reports whether PostgreSQL is reachable.
type Database interface {
	Ping(ctx context.Context) error
}

// Dependencies are the services behind the handlers. All are required.
type Dependencies struct {
	Analyzer     Analyzer
	Catalog      *recommendation.Catalog
	Coach        Coach
	Database     Database
	Quota        *quota.Limiter
	ScanPool     *workerpool.Pool
	UploadBudget *upload.Budget
	Metrics      *metrics.Metrics
	Logger       *slog.Logger
}

// Options are the router's settings.
type Options struct {
	// IPRequestsPerMinute of 0 disables the per-IP limit.
	IPRequestsPerMinute uint64
	TrustedProxies      []string
	CORSAllowedOrigins  []string
	HealthTimeout       time.Duration
	// BodyTimeout bounds the receipt of a whole request body, and BodyIdleTimeout each pause in it.
	BodyTimeout     time.Duration
	BodyIdleTimeout time.Duration
}

// Router is the API's http.Handler.
type Router struct {
	http.Handler
	ipLimiter *ipLimiter
}

// handlers implements StrictServerInterface.
type handlers struct {
	Dependencies
	options   Options
	ipLimiter *ipLimiter
}

func init() {
	// Gin's mode is global, and its default prints unstructured lines.
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the API's routes. Close the Router when it no longer serves.
func NewRouter(dependencies Dependencies, options Options) (*Router, error) {
	spec, err := GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the embedded OpenAPI document: %w", err)
	}
	engine := gin.New()
	engine.HandleMethodNotAllowed = true
	engine.RedirectTrailingSlash = false
	// The default also accepts X-Real-IP, which most proxies pass through from the client.
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	limiter, err := newIPLimiter(options.IPRequestsPerMinute)
	if err != nil {
		return nil, err
	}
	h := &handlers{Dependencies: dependencies, options: options, ipLimiter: limiter}

	engine.Use(h.guardBody, h.observeRequest, gin.CustomRecoveryWithWriter(nil, writePanic))
	if len(options.CORSAllowedOrigins) > 0 {
		engine.Use(newCORSMiddleware(options.CORSAllowedOrigins))
	}
	engine.NoRoute(func(c *gin.Context) { writeError(c, errRouteNotFound) })
	engine.NoMethod(func(c *gin.Context) { writeError(c, errMethodNotAllowed) })

	strictHandler := NewStrictHandlerWithOptions(h, nil, StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	routes := engine.Group("", h.limitBodySize, newRequestValidator(spec))
	RegisterHandlersWithOptions(routes, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeRequestError(c, err) },
	})
	return &Router{Handler: engine, ipLimiter: limiter}, nil
}

// Close stops the per-IP limiter's background work.
func (r *Router) Close() error {
	return r.ipLimiter.close()
}

func newCORSMiddleware(allowedOrigins []string) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOrigins:  allowedOrigins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost},
		AllowHeaders:  []string{"Content-Type", "X-Install-Id", "X-Utc-Offset-Minutes"},
		ExposeHeaders: []string{"Retry-After"},
		MaxAge:        time.Hour,
		// Called for the other origins, whose default response has no body.
		AllowOriginWithContextFunc: func(c *gin.Context, _ string) bool {
			writeError(c, errOriginNotAllowed)
			return false
		},
	})
}

// unwrapContext splits the context that the generated code passes. Gin reuses its Context after the
// response, so only the request's context may reach other packages.
func unwrapContext(ctx context.Context) (*gin.Context, context.Context) {
	c := ctx.(*gin.Context)
	return c, c.Request.Context()
}

func newQuotaClient(installID InstallID, utcOffsetMinutes *UtcOffsetMinutes) quota.Client {
	client := quota.Client{InstallID: installID}
	if utcOffsetMinutes != nil {
		client.UTCOffset = time.Duration(*utcOffsetMinutes) * time.Minute
	}
	return client
}
