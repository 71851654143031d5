package httpapi

import (
	"slices"

	"github.com/gin-gonic/gin"

	"safarsouq/server/internal/ratelimit"
)

// rateLimitedOperationIDs are the operations that check a credential or send a code.
var rateLimitedOperationIDs = []string{
	"signUp", "signIn", "signInWithGoogle", "sendGoogleLinkCode", "sendVerificationCode",
	"verifyEmail", "sendPasswordResetCode", "resetPassword", "changePassword",
}

func limitAddress(operations operationIndex, limiter *ratelimit.Limiter) gin.HandlerFunc {
	return func(c *gin.Context) {
		if !slices.Contains(rateLimitedOperationIDs, operations.findOperation(c).OperationID) {
			return
		}
		if err := limiter.CountAttempt(c.Request.Context(), c.ClientIP()); err != nil {
			writeProblem(c, err)
		}
	}
}
