package main

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

// addDevRoutes serves /dev beside the production routes.
func (s *devServer) addDevRoutes() {
	devRouter := gin.New()
	devRouter.POST("/dev/clock", s.advanceClock)
	devRouter.GET("/dev/emails", s.listEmails)
	s.issuer.RegisterRoutes(devRouter)

	routes := http.NewServeMux()
	routes.Handle("/dev/", devRouter)
	routes.Handle("/", s.Handler)
	s.Handler = routes
}

// advanceClock moves the clock forward and runs the jobs before it responds.
func (s *devServer) advanceClock(c *gin.Context) {
	var input struct {
		AdvanceSeconds uint32 `json:"advanceSeconds"`
	}
	if err := c.ShouldBindJSON(&input); err != nil {
		c.String(http.StatusBadRequest, "%s", err)
		return
	}
	s.clock.Advance(time.Duration(input.AdvanceSeconds) * time.Second)
	if err := s.Jobs.RunOnce(c.Request.Context()); err != nil {
		c.String(http.StatusInternalServerError, "%s", err)
		return
	}
	c.JSON(http.StatusOK, gin.H{"now": s.clock.Now().UTC()})
}

// listEmails runs the jobs, then lists the received emails, oldest first. The query
// parameter "to" selects one recipient.
func (s *devServer) listEmails(c *gin.Context) {
	if err := s.Jobs.RunOnce(c.Request.Context()); err != nil {
		c.String(http.StatusInternalServerError, "%s", err)
		return
	}
	c.JSON(http.StatusOK, s.inbox.ListEmails(c.Query("to")))
}
