package httpapi

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"safarsouq/server/api"
)

type routeKey struct {
	method  string
	ginPath string
}

// operationIndex finds the OpenAPI operation of the route that Gin has matched.
type operationIndex map[routeKey]*openapi3.Operation

func loadOperations() (operationIndex, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationIndex{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[routeKey{method: method, ginPath: toGinPath.Replace(path)}] = operation
		}
	}
	return operations, nil
}

// findOperation returns nil for /ws and for an unknown route.
func (i operationIndex) findOperation(c *gin.Context) *openapi3.Operation {
	return i[routeKey{method: c.Request.Method, ginPath: c.FullPath()}]
}

func isPublic(operation *openapi3.Operation) bool {
	return operation.Security != nil && len(*operation.Security) == 0
}

func acceptsBody(operation *openapi3.Operation, mediaType string) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content[mediaType] != nil
}
