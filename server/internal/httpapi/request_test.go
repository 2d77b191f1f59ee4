package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"rundum/server/dev/apitest"
)

func TestMalformedBodyIsAnInvalidRequest(t *testing.T) {
	client := apitest.StartServer(t).CreateAccount(t, apitest.Email)
	bodyByName := map[string]string{
		"empty":           ``,
		"truncated":       `{"email": "ada@`,
		"form":            `email=ada%40example.test`,
		"null":            `null`,
		"array":           `[]`,
		"no fields":       `{}`,
		"incorrect types": `{"email": 1, "changes": "all"}`,
		"trailing text":   `{"changes": []} []`,
		"binary":          "\x00\xff\xfe",
		"deep nesting":    strings.Repeat("[", 8000),
	}
	for _, path := range []string{"/auth/codes", "/auth/sign-up", "/auth/sign-in", "/auth/reset-password", "/sync/push"} {
		for name, body := range bodyByName {
			t.Run(path+" "+name, func(t *testing.T) {
				response := client.SendRequest(t, "POST", path, []byte(body))

				apitest.AssertProblem(t, http.StatusBadRequest, "invalid_request", response)
			})
		}
	}
}

func TestMalformedParameterIsAnInvalidRequest(t *testing.T) {
	client := apitest.StartServer(t).CreateAccount(t, apitest.Email)
	queries := []string{
		"since=-1", "since=1.5", "since=today", "since=9223372036854775808", "schemaVersion=0", "schemaVersion=32768",
	}
	for _, query := range queries {
		t.Run(query, func(t *testing.T) {
			response := client.SendRequest(t, "GET", "/sync/pull?"+query, nil)

			apitest.AssertProblem(t, http.StatusBadRequest, "invalid_request", response)
		})
	}
}

func TestOversizedRequestIsTooLarge(t *testing.T) {
	client := apitest.StartServer(t).CreateAccount(t, apitest.Email)
	cases := []struct {
		name, path string
		body       apitest.Object
	}{
		{"sign-in over 8 KiB", "/auth/sign-in", apitest.Object{"password": strings.Repeat("x", 8<<10)}},
		{"push over 2 MiB", "/sync/push", apitest.Object{"changes": []string{strings.Repeat("x", 2<<20)}}},
		{"push of 501 changes", "/sync/push", apitest.Object{"changes": apitest.GenerateWaterUpserts(501)}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			response := client.SendRequest(t, "POST", testCase.path, testCase.body)

			apitest.AssertProblem(t, http.StatusRequestEntityTooLarge, "request_too_large", response)
		})
	}
}
