package ratelimit_test

import (
	"fmt"
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rundum/server/dev/apiclient"
	"rundum/server/dev/apitest"
	"rundum/server/internal/app"
	"rundum/server/internal/ratelimit"
)

func allowOneRequestAMinute(rule ratelimit.Rule) apitest.Option {
	return func(options *app.Options) {
		options.Limits[rule] = ratelimit.Limit{RequestCount: 1, Window: time.Minute}
	}
}

func trustLoopbackProxy(options *app.Options) {
	options.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
}

func lookUpFood(t *testing.T, server *apitest.Server, forwardedFor string) apiclient.Response {
	t.Helper()
	client := server.Client
	client.ForwardedFor = forwardedFor
	return client.SendRequest(t, "GET", "/foods/barcode/4001234567890", nil)
}

// countAllowedRequests returns the number of requests before the first 429, or 1000 if there is none.
func countAllowedRequests(sendRequest func(index int) apiclient.Response) int {
	requestCount := 0
	for requestCount < 1000 && sendRequest(requestCount).Status != http.StatusTooManyRequests {
		requestCount++
	}
	return requestCount
}

func TestDefaultLimitsAllowTheDocumentedRequestCounts(t *testing.T) {
	server := apitest.StartServer(t)
	const email, password = apitest.Email, apitest.Password
	formatEmail := func(index int) string { return fmt.Sprintf("user%d@example.test", index) }
	cases := []struct {
		rule          ratelimit.Rule
		expectedCount int
		sendRequest   func(index int) apiclient.Response
	}{
		{ratelimit.FoodLookupsPerClient, 600, func(int) apiclient.Response { return lookUpFood(t, server, "") }},
		{ratelimit.CodeRequestsPerClient, 20, func(index int) apiclient.Response {
			return server.RequestCode(t, formatEmail(index), "sign-up")
		}},
		{ratelimit.CredentialChecksPerClient, 50, func(index int) apiclient.Response {
			return server.SignUp(t, formatEmail(index), "000000", password)
		}},
		{ratelimit.CodeRequestsPerEmail, 5, func(int) apiclient.Response { return server.RequestCode(t, email, "sign-up") }},
		{ratelimit.CodeChecksPerEmail, 20, func(int) apiclient.Response {
			return server.ResetPassword(t, email, "000000", password)
		}},
		{ratelimit.SignInsPerEmail, 10, func(int) apiclient.Response { return server.SignIn(t, email, password) }},
	}
	for _, testCase := range cases {
		server.Clock.AdvanceTime(24 * time.Hour)

		assert.Equal(t, testCase.expectedCount, countAllowedRequests(testCase.sendRequest), testCase.rule)
	}
}

func TestRetryAfterHoldsTheRestOfTheWindow(t *testing.T) {
	server := apitest.StartServer(t, allowOneRequestAMinute(ratelimit.FoodLookupsPerClient))
	lookUpFood(t, server, "")
	server.Clock.AdvanceTime(20500 * time.Millisecond)

	response := lookUpFood(t, server, "")

	assert.Equal(t, "40", response.Header.Get("Retry-After"))
}

func TestLimitResetsWhenTheWindowEnds(t *testing.T) {
	server := apitest.StartServer(t, allowOneRequestAMinute(ratelimit.FoodLookupsPerClient))
	lookUpFood(t, server, "")

	server.Clock.AdvanceTime(time.Minute)

	assert.Equal(t, http.StatusNotFound, lookUpFood(t, server, "").Status)
}

func TestLimitHoldsAcrossInstances(t *testing.T) {
	server := apitest.StartServer(t)
	instances := []*apitest.Server{server, server.StartInstance(t)}

	actualCount := countAllowedRequests(func(index int) apiclient.Response {
		return instances[index%2].SignIn(t, apitest.Email, apitest.Password)
	})

	assert.Equal(t, 10, actualCount)
}

func TestLimitHoldsForConcurrentRequests(t *testing.T) {
	server := apitest.StartServer(t)
	body := apitest.Object{"email": apitest.Email, "purpose": "sign-up", "language": "en"}

	actual := server.PostConcurrently(t, 15, "/auth/codes", body)

	assert.Equal(t, map[int]int{http.StatusAccepted: 5, http.StatusTooManyRequests: 10}, actual)
}

func TestSuccessfulSignInsDoNotCountAgainstTheEmail(t *testing.T) {
	server := apitest.StartServer(t, allowOneRequestAMinute(ratelimit.SignInsPerEmail))
	server.CreateAccount(t, apitest.Email)

	server.SignIn(t, apitest.Email, apitest.Password)

	assert.Equal(t, http.StatusOK, server.SignIn(t, apitest.Email, apitest.Password).Status)
}

func TestClientsBehindATrustedProxyHaveSeparateLimits(t *testing.T) {
	server := apitest.StartServer(t, allowOneRequestAMinute(ratelimit.FoodLookupsPerClient), trustLoopbackProxy)

	lookUpFood(t, server, "192.0.2.1")

	assert.Equal(t, http.StatusTooManyRequests, lookUpFood(t, server, "192.0.2.1").Status)
	assert.Equal(t, http.StatusNotFound, lookUpFood(t, server, "192.0.2.2").Status)
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	server := apitest.StartServer(t, allowOneRequestAMinute(ratelimit.FoodLookupsPerClient))

	lookUpFood(t, server, "192.0.2.1")

	apitest.AssertProblem(t, http.StatusTooManyRequests, "rate_limited", lookUpFood(t, server, "192.0.2.2"))
}
