//go:build faults

package faults_test

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
)

type request struct {
	method, path string
	body         any
}

type response struct {
	// status is 0 when no response arrived.
	status int
	body   string
}

func (r response) isSuccess() bool {
	return r.status >= http.StatusOK && r.status < http.StatusMultipleChoices
}

// phone is a signed-in user. Its requests alternate between addresses, as behind a proxy.
type phone struct {
	oapi.AuthResult
	deployment   *deployment
	addresses    []string
	requestCount atomic.Int64
}

func (d *deployment) signUp() *phone {
	d.t.Helper()
	p := &phone{deployment: d, addresses: d.addresses}
	credentials := oapi.Credentials{Email: uuid.NewString() + "@example.com", Password: apitest.Password}
	result := p.requireSuccess(request{http.MethodPost, "/auth/signup", credentials})
	require.NoError(d.t, json.Unmarshal([]byte(result.body), &p.AuthResult))
	return p
}

// requireSuccess sends each request once, and returns the last response.
func (p *phone) requireSuccess(requests ...request) response {
	t := p.deployment.t
	t.Helper()
	var result response
	for _, r := range requests {
		result = p.send(t.Context(), r)
		require.True(t, result.isSuccess(), "%s %s: %+v", r.method, r.path, result)
	}
	return result
}

func (p *phone) send(ctx context.Context, r request) response {
	body, err := json.Marshal(r.body)
	if err != nil {
		return response{body: err.Error()}
	}
	address := p.addresses[int(p.requestCount.Add(1))%len(p.addresses)]
	httpRequest, err := http.NewRequestWithContext(ctx, r.method, "http://"+address+r.path, bytes.NewReader(body))
	if err != nil {
		return response{body: err.Error()}
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("Authorization", "Bearer "+p.AccessToken)

	httpResponse, err := p.deployment.httpClient.Do(httpRequest)
	if err != nil {
		return response{body: err.Error()}
	}
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return response{body: err.Error()}
	}
	return response{status: httpResponse.StatusCode, body: string(responseBody)}
}

func listUploadRequests(upload *sessiontest.Upload) []request {
	path := sessiontest.GetPath(upload.ID)
	requests := []request{{http.MethodPut, path, upload.Start}}
	for index, batch := range upload.Batches {
		requests = append(requests, request{http.MethodPut, fmt.Sprintf("%s/batches/%d", path, index), batch})
	}
	return append(requests, request{http.MethodPost, path + "/finish", upload.Finish})
}
