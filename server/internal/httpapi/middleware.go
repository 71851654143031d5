package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"safarsouq/server/api"
	"safarsouq/server/internal/metrics"
)

const (
	// handlerTimeout is shorter than the app's 15 s, so that a stalled database gives a 503.
	handlerTimeout   = 10 * time.Second
	serverTimeLayout = "2006-01-02T15:04:05.000Z07:00"
)

// recordRequest writes the access log and the request metrics. It omits query strings, which can
// hold personal data.
func recordRequest(operations operationIndex, logger *slog.Logger, serverMetrics *metrics.Metrics) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		duration, status := time.Since(startedAt), c.Writer.Status()

		if operation := operations.findOperation(c); operation != nil {
			serverMetrics.ObserveRequest(operation.OperationID, status, duration)
		}
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("path", c.Request.URL.Path),
			slog.Int("status", status),
			slog.Duration("duration", duration),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
		level := slog.LevelInfo
		if status >= http.StatusInternalServerError {
			level = slog.LevelError
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func setResponseHeaders(clock clockwork.Clock) gin.HandlerFunc {
	return func(c *gin.Context) {
		// A phone's HTTP cache would otherwise write passports to its disk.
		c.Header("Cache-Control", "no-store")
		c.Header("X-Content-Type-Options", "nosniff")
		setServerTime(c, clock)
	}
}

// refreshServerTime sets the header again after the handler, because an upload can take minutes.
func refreshServerTime(clock clockwork.Clock) api.StrictMiddlewareFunc {
	return func(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
		return func(c *gin.Context, request any) (any, error) {
			defer setServerTime(c, clock)
			return next(c, request)
		}
	}
}

func setServerTime(c *gin.Context, clock clockwork.Clock) {
	c.Header("X-Server-Time", clock.Now().UTC().Format(serverTimeLayout))
}

// prepareHandlerContext gives the handler a copy of Gin's pooled context, because database/sql can
// still read it after the request ends. Every operation except an upload gets handlerTimeout.
func prepareHandlerContext(operations operationIndex) api.StrictMiddlewareFunc {
	return func(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
		return func(c *gin.Context, request any) (any, error) {
			handlerContext := c.Copy()
			if !acceptsBody(operations.findOperation(c), gin.MIMEMultipartPOSTForm) {
				ctx, cancel := context.WithTimeout(c.Request.Context(), handlerTimeout)
				defer cancel()
				handlerContext.Request = c.Request.WithContext(ctx)
			}
			return next(handlerContext, request)
		}
	}
}
