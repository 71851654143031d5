package testserver

import (
	"sync"

	"safarsouq/server/internal/model"
)

// RunConcurrently starts the calls together and returns their responses in the same order.
func RunConcurrently(calls ...func() *Response) []*Response {
	responses := make([]*Response, len(calls))
	var group sync.WaitGroup
	for index, call := range calls {
		group.Go(func() { responses[index] = call() })
	}
	group.Wait()
	return responses
}

// ListStatuses returns the HTTP status of each of responses.
func ListStatuses(responses []*Response) []int {
	return model.MapSlice(responses, func(response *Response) int { return response.Status })
}
