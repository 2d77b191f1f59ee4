// Package apiclient calls the HTTP API, for tests and benchmarks.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
)

var httpClient = &http.Client{Timeout: time.Minute, Transport: &http.Transport{MaxIdleConnsPerHost: 200}}

// CloseIdleConnections closes the connections that all clients keep for reuse.
func CloseIdleConnections() {
	httpClient.CloseIdleConnections()
}

// Object is a JSON object.
type Object = map[string]any

// Client is one caller of the API. Only BaseURL is required.
type Client struct {
	BaseURL      string
	Token        string
	ForwardedFor string
	Origin       string
}

// Response is a response that has been read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// Duration runs from sending the request to reading the last byte.
	Duration time.Duration
}

// SendRequest sends body as JSON, or as it is if it is a []byte.
func (c Client) SendRequest(ctx context.Context, method, path string, body any) (Response, error) {
	encodedBody, isEncoded := body.([]byte)
	if !isEncoded && body != nil {
		var err error
		if encodedBody, err = json.Marshal(body); err != nil {
			return Response{}, err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(encodedBody))
	if err != nil {
		return Response{}, err
	}
	request.Header = c.buildHeader()
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	startTime := time.Now()
	response, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Response{
		Status: response.StatusCode, Header: response.Header, Body: responseBody, Duration: time.Since(startTime),
	}, err
}

// CallEndpoint sends a request that must succeed, and decodes the response into result unless that is nil.
func (c Client) CallEndpoint(ctx context.Context, method, path string, body, result any) (time.Duration, error) {
	response, err := c.SendRequest(ctx, method, path, body)
	if err != nil {
		return 0, err
	}
	if response.Status >= http.StatusMultipleChoices {
		return 0, fmt.Errorf("%s %s returned %d: %s", method, path, response.Status, response.Body)
	}
	if result != nil {
		err = json.Unmarshal(response.Body, result)
	}
	return response.Duration, err
}

// OpenSyncEvents opens the WebSocket and sends the token.
func (c Client) OpenSyncEvents(ctx context.Context) (*websocket.Conn, error) {
	options := &websocket.DialOptions{HTTPHeader: c.buildHeader()}
	//nolint:bodyclose // Dial closes the body of the handshake response.
	connection, _, err := websocket.Dial(ctx, c.BaseURL+"/sync/events", options)
	if err != nil {
		return nil, err
	}
	return connection, wsjson.Write(ctx, connection, Object{"token": c.Token})
}

func (c Client) buildHeader() http.Header {
	header := http.Header{}
	if c.ForwardedFor != "" {
		header.Set("X-Forwarded-For", c.ForwardedFor)
	}
	if c.Origin != "" {
		header.Set("Origin", c.Origin)
	}
	return header
}

// ReadCursor waits for the next sync event.
func ReadCursor(ctx context.Context, connection *websocket.Conn) (int64, error) {
	ctx, cancel := context.WithTimeout(ctx, 20*time.Second)
	defer cancel()
	var event struct {
		Cursor int64 `json:"cursor"`
	}
	err := wsjson.Read(ctx, connection, &event)
	return event.Cursor, err
}
