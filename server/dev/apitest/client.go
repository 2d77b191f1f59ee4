package apitest

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"rundum/server/dev/apiclient"
)

// Object is a JSON object.
type Object = apiclient.Object

// Client calls the API, and validates every response against openapi.yaml.
type Client struct {
	apiclient.Client
}

// NewClient returns a client without a token.
func NewClient(baseURL string) Client {
	return Client{apiclient.Client{BaseURL: baseURL}}
}

// Problem holds the fields of an error response that tests compare.
type Problem struct {
	Code   string `json:"code"`
	Detail string `json:"detail"`
}

// SendRequest sends body as JSON, or as it is if it is a []byte.
func (c Client) SendRequest(t *testing.T, method, path string, body any) apiclient.Response {
	t.Helper()
	response, err := c.Client.SendRequest(t.Context(), method, path, body)
	require.NoError(t, err)
	require.NoError(t, ValidateResponse(t, method, path, response), "%s %s violates openapi.yaml", method, path)
	return response
}

// PostConcurrently sends requestCount equal requests at once, and counts the responses by status.
func (c Client) PostConcurrently(t *testing.T, requestCount int, path string, body any) map[int]int {
	t.Helper()
	responses := make([]apiclient.Response, requestCount)
	var group errgroup.Group
	for index := range responses {
		group.Go(func() (err error) {
			responses[index], err = c.Client.SendRequest(t.Context(), "POST", path, body)
			return err
		})
	}
	require.NoError(t, group.Wait())

	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.Status]++
	}
	return countByStatus
}

// DecodeBody returns the body of a response that must have expectedStatus.
func DecodeBody[T any](t *testing.T, expectedStatus int, response apiclient.Response) T {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %.500s", response.Body)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// AssertProblem checks the status and the problem code of response.
func AssertProblem(t *testing.T, expectedStatus int, expectedCode string, response apiclient.Response) {
	t.Helper()
	assert.Equal(t, expectedCode, DecodeBody[Problem](t, expectedStatus, response).Code)
}
