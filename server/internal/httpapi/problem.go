package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
)

// statusClientClosedRequest keeps a call that the client abandoned out of the server errors in logs and metrics.
const statusClientClosedRequest = 499

var (
	errMalformedRequest = apperror.New(http.StatusBadRequest, api.ProblemCodeInvalidInput, "malformed request")
	errClientClosed     = apperror.New(statusClientClosedRequest, api.ProblemCodeUnavailable, "client closed the request")
	errInternal         = apperror.New(http.StatusInternalServerError, api.ProblemCodeInternal, "internal error")
	errUnavailable      = apperror.New(http.StatusServiceUnavailable, api.ProblemCodeUnavailable, "database is unavailable")
	errTimeout          = apperror.New(http.StatusServiceUnavailable, api.ProblemCodeUnavailable, "call exceeded its timeout of %s", handlerTimeout)
)

// writeProblem ends the request with the RFC 9457 problem for err, and passes err to the access log.
func writeProblem(c *gin.Context, err error) {
	_ = c.Error(err) // It returns its argument.
	c.Abort()
	if c.Writer.Written() {
		return
	}

	appError := toAppError(c, err)
	problem := api.Problem{
		Title:  http.StatusText(appError.Status),
		Status: appError.Status,
		Code:   appError.Code,
		Detail: appError.Detail,
		Limit:  appError.Limit,
	}
	if len(appError.Fields) > 0 {
		problem.Errors = new([]api.FieldError(appError.Fields))
	}
	if appError.Status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	if appError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	c.Header("Content-Type", "application/problem+json")
	c.JSON(appError.Status, problem)
}

func writePanicProblem(c *gin.Context, recovered any) {
	writeProblem(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func toAppError(c *gin.Context, err error) *apperror.Error {
	appError, isAppError := errors.AsType[*apperror.Error](err)
	switch {
	case isAppError:
		return appError
	case c.Request.Context().Err() != nil:
		return errClientClosed
	case database.IsUnavailable(err):
		return errUnavailable
	case errors.Is(err, context.DeadlineExceeded):
		return errTimeout
	default:
		return errInternal
	}
}
