package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rundum/server/dev/apitest"
	"rundum/server/internal/catalog"
)

func startServerWithCatalog(t *testing.T, lines ...string) *apitest.Server {
	t.Helper()
	server := apitest.StartServer(t)
	importLines(t, &catalog.Store{Pool: server.Pool}, lines...)
	return server
}

func TestLookupDistinguishesKnownZeroAndUnknownValues(t *testing.T) {
	server := startServerWithCatalog(t,
		"20000011\tOat drink\tExample\t45\t\t\t1.0\n", "20000028\tWater\t\t0\t\t\t0\n", "20000035\tBread\t\t\t\t\t\n")
	expectedBodyByCode := map[string]string{
		"20000011": `{"barcode":"20000011","name":"Oat drink","brand":"Example","kcalPer100":45,"proteinPer100":1}`,
		"20000028": `{"barcode":"20000028","name":"Water","brand":null,"kcalPer100":0,"proteinPer100":0}`,
		"20000035": `{"barcode":"20000035","name":"Bread","brand":null,"kcalPer100":null,"proteinPer100":null}`,
	}
	for code, expectedBody := range expectedBodyByCode {
		t.Run(code, func(t *testing.T) {
			response := server.SendRequest(t, "GET", "/foods/barcode/"+code, nil)

			assert.JSONEq(t, expectedBody, string(response.Body))
		})
	}
}

func TestLookupFindsAnEAN13ProductByItsUPCACode(t *testing.T) {
	server := startServerWithCatalog(t, formatLine("0737628064502", "Noodles"))

	response := server.SendRequest(t, "GET", "/foods/barcode/737628064502", nil)

	assert.Equal(t, "0737628064502", apitest.DecodeBody[catalog.Food](t, http.StatusOK, response).Barcode)
}

func TestLookupOfAnUnknownProductIsNotFound(t *testing.T) {
	server := startServerWithCatalog(t, formatLine(barcode, "Oat drink"))

	response := server.SendRequest(t, "GET", "/foods/barcode/"+otherBarcode, nil)

	apitest.AssertProblem(t, http.StatusNotFound, "not_found", response)
}

func TestLookupOfAnythingButABarcodeIsAnInvalidRequest(t *testing.T) {
	server := apitest.StartServer(t)
	codes := []string{"", "1234567", "12345678901", "12345678901234", "abcdefgh", "20000059%0A", "%00", "2000/0059"}
	for _, code := range codes {
		t.Run(code, func(t *testing.T) {
			response := server.SendRequest(t, "GET", "/foods/barcode/"+code, nil)

			apitest.AssertProblem(t, http.StatusBadRequest, "invalid_request", response)
		})
	}
}
