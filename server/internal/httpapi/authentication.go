package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"safarsouq/server/internal/auth"
	"safarsouq/server/internal/model"
)

type actorContextKey struct{}

// getActor returns the caller of an operation that requires an access token.
func getActor(ctx context.Context) model.Actor {
	return ctx.Value(actorContextKey{}).(model.Actor)
}

func authenticateRequest(operations operationIndex, authService *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		if isPublic(operations.findOperation(c)) {
			return
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), handlerTimeout)
		defer cancel()
		actor, _, err := authService.Authenticate(ctx, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
		if err != nil {
			writeProblem(c, err)
			return
		}
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), actorContextKey{}, actor))
	}
}
