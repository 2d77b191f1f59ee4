package main_test

import (
	"context"
	"log"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/dev/apitest"
	"rundum/server/dev/fakesmtp"
	"rundum/server/dev/postgrestest"
	"rundum/server/dev/serverprocess"
)

const export = "code\tproduct_name\tbrands\tenergy-kcal_100g\tenergy-kj_100g\tenergy_100g\tproteins_100g\n" +
	"4001234567890\tOat drink\tExample\t45\t\t\t\n" +
	"20000059\t\tExample\t546\t\t\t7.8\n"

// unconfiguredBinary is the production binary, in a directory outside the checkout.
var unconfiguredBinary serverprocess.Binary

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "rundum-test-")
	if err != nil {
		log.Fatal(err)
	}
	if unconfiguredBinary, err = serverprocess.BuildBinary(context.Background(), outputDirectory); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(outputDirectory)
	m.Run()
}

// configureBinary returns the binary with a new database that has no tables.
func configureBinary(t *testing.T) (serverprocess.Binary, *fakesmtp.FakeServer) {
	t.Helper()
	mailServer := apitest.StartMailServer(t)
	databaseURL := postgrestest.NewEmptyPool(t).Config().ConnString()
	return unconfiguredBinary.WithSettings(databaseURL, mailServer.Config), mailServer
}

func configureMigratedBinary(t *testing.T) (serverprocess.Binary, *fakesmtp.FakeServer) {
	t.Helper()
	binary, mailServer := configureBinary(t)
	_, err := binary.RunCommand(t.Context(), "migrate")
	require.NoError(t, err)
	return binary, mailServer
}

func startProcess(t *testing.T) (*serverprocess.Server, *apitest.Server) {
	t.Helper()
	binary, mailServer := configureMigratedBinary(t)
	process, err := binary.StartServer(t.Context(), serverprocess.AnyAddress)
	require.NoError(t, err)
	t.Cleanup(process.Kill)
	return process, &apitest.Server{Client: apitest.NewClient("http://" + process.Address), MailServer: mailServer}
}

func TestUnknownCommandPrintsTheUsage(t *testing.T) {
	_, err := unconfiguredBinary.RunCommand(t.Context(), "start")

	assert.ErrorContains(t, err, "exit status 2: Usage:")
}

func TestServeNamesEveryMissingSetting(t *testing.T) {
	output, err := unconfiguredBinary.RunCommand(t.Context(), "serve")

	require.ErrorContains(t, err, "exit status 1")
	for _, expectedVariable := range []string{"DATABASE_URL", "TOKEN_SECRET", "SMTP_HOST", "SMTP_FROM"} {
		assert.Contains(t, output, expectedVariable)
	}
}

func TestServeRefusesADatabaseWithPendingMigrations(t *testing.T) {
	binary, _ := configureBinary(t)

	_, err := binary.RunCommand(t.Context(), "serve")

	assert.ErrorContains(t, err, "run `rundum migrate`")
}

func TestBinaryServesSignUpAndSyncOutsideTheCheckout(t *testing.T) {
	_, server := startProcess(t)
	client := server.CreateAccount(t, apitest.Email)

	client.PushChanges(t, apitest.GenerateWaterUpserts(1)...)

	assert.Len(t, client.PullPage(t, 0).Changes, 1)
}

func TestServeExitsWithStatus0OnSIGTERM(t *testing.T) {
	process, _ := startProcess(t)

	assert.NoError(t, process.Stop(syscall.SIGTERM))
}

func TestServeHasNoDevFeatures(t *testing.T) {
	_, server := startProcess(t)
	server.Origin = "http://localhost:8081"

	assert.Equal(t, http.StatusNotFound, server.SendRequest(t, "GET", "/dev/mail?to=demo@rundum.test", nil).Status)
	assert.Equal(t, http.StatusNotFound, server.SendRequest(t, "GET", "/dev/failure", nil).Status)
	assert.Equal(t, http.StatusUnauthorized, server.SignIn(t, "demo@rundum.test", "rundum-demo-password").Status)
	assert.Empty(t, server.SendRequest(t, "GET", "/healthz", nil).Header.Get("Access-Control-Allow-Origin"))
}

func TestBinaryLinksNoDevPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(output), "rundum/server/internal/app")
	assert.NotRegexp(t, `rundum/server/dev|rs/cors|testify`, string(output))
}

func TestImportFoodsPrintsCountsByReason(t *testing.T) {
	binary, _ := configureMigratedBinary(t)
	filePath := filepath.Join(t.TempDir(), "export.csv")
	require.NoError(t, os.WriteFile(filePath, []byte(export), 0o600))
	expected := `Imported: 1
  with unknown energy: 0
  with unknown protein: 1
Skipped: 1
  product_name is empty: 1 (first in line 3)
`

	actual, err := binary.RunCommand(t.Context(), "import-foods", filePath)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestImportFoodsReadsStandardInput(t *testing.T) {
	binary, _ := configureMigratedBinary(t)
	command := binary.NewCommand(t.Context(), "import-foods", "-")
	command.Stdin = strings.NewReader(export)

	output, err := command.Output()

	require.NoError(t, err)
	assert.Contains(t, string(output), "Imported: 1\n")
}
