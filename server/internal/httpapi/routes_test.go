package httpapi_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rundum/server/dev/apiclient"
	"rundum/server/dev/apitest"
	"rundum/server/dev/postgrestest"
	"rundum/server/internal/httpapi"
)

func TestOpenAPIDocumentIsValid(t *testing.T) {
	assert.NoError(t, apitest.LoadContract(t).Validate(t.Context()))
}

func TestResponseValidationDetectsDeviations(t *testing.T) {
	header := http.Header{"Content-Type": {"application/json"}}
	responseByName := map[string]apiclient.Response{
		"undocumented status": {Status: http.StatusInternalServerError, Header: header, Body: []byte(`{"status":"ok"}`)},
		"undocumented field":  {Status: http.StatusOK, Header: header, Body: []byte(`{"status":"ok","uptime":1}`)},
	}
	for name, response := range responseByName {
		t.Run(name, func(t *testing.T) {
			assert.Error(t, apitest.ValidateResponse(t, "GET", "/healthz", response))
		})
	}
}

func TestExactlyTheSecuredOperationsRequireAToken(t *testing.T) {
	server := apitest.StartServer(t)
	for path, pathItem := range apitest.LoadContract(t).Paths.Map() {
		for method, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				isSecured := operation.Security != nil

				response := server.SendRequest(t, method, strings.Replace(path, "{code}", "4001234567890", 1), nil)

				assert.Equal(t, isSecured, response.Status == http.StatusUnauthorized)
			})
		}
	}
}

func TestUnknownPathIsAProblem(t *testing.T) {
	response := apitest.StartServer(t).SendRequest(t, "GET", "/unknown", nil)

	apitest.AssertProblem(t, http.StatusNotFound, "not_found", response)
}

func TestUnsupportedMethodNamesTheAllowedOne(t *testing.T) {
	response := apitest.StartServer(t).SendRequest(t, "GET", "/sync/push", nil)

	apitest.AssertProblem(t, http.StatusMethodNotAllowed, "method_not_allowed", response)
	assert.Equal(t, "POST", response.Header.Get("Allow"))
}

func TestHealthCheckSucceedsWithADatabase(t *testing.T) {
	response := apitest.StartServer(t).SendRequest(t, "GET", "/healthz", nil)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestHealthCheckFailsWithoutADatabase(t *testing.T) {
	pool := postgrestest.NewEmptyPool(t)
	pool.Close()
	server := httptest.NewServer(httpapi.New(httpapi.Dependencies{Pool: pool, Logger: slog.New(slog.DiscardHandler)}))
	defer server.Close()

	response := apitest.NewClient(server.URL).SendRequest(t, "GET", "/healthz", nil)

	apitest.AssertProblem(t, http.StatusServiceUnavailable, "unavailable", response)
}

func TestInternalErrorIsLoggedButNotSent(t *testing.T) {
	server := apitest.StartServer(t)
	postgrestest.ExecuteSQL(t, server.Pool, `DROP TABLE catalog_foods`)
	expected := apitest.Problem{Code: "internal_error", Detail: "the server could not complete the request"}

	response := server.SendRequest(t, "GET", "/foods/barcode/4001234567890", nil)

	assert.Equal(t, expected, apitest.DecodeBody[apitest.Problem](t, http.StatusInternalServerError, response))
	assert.Contains(t, server.ReadLog(t), "catalog_foods")
}
