package apitest

import (
	"encoding/json"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"rundum/server"
	"rundum/server/dev/apiclient"
)

var parseContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
})

// LoadContract returns openapi.yaml with its references resolved.
func LoadContract(t *testing.T) *openapi3.T {
	t.Helper()
	contract, err := parseContract()
	require.NoError(t, err)
	return contract
}

// ValidateResponse checks status, headers and body against openapi.yaml.
// The response to a request that matches no operation must be a Problem.
func ValidateResponse(t *testing.T, method, path string, response apiclient.Response) error {
	t.Helper()
	contract := LoadContract(t)
	router, err := gorillamux.NewRouter(contract)
	require.NoError(t, err)
	request := httptest.NewRequest(method, path, nil)
	route, _, err := router.FindRoute(request)
	if err != nil {
		var body any
		require.NoError(t, json.Unmarshal(response.Body, &body))
		return contract.Components.Schemas["Problem"].Value.VisitJSON(body)
	}

	input := openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		// Without this option, every undocumented status is valid.
		Options: &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body))
}
