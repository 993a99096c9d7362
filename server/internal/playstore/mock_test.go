package playstore_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"siteslip/server/internal/playstore"
)

const (
	purchasesPath = "/androidpublisher/v3/applications/com.example.siteslip/purchases"
	accessToken   = "test"
)

var generateKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// googleMock serves Google's token endpoint, and one fixed reply to every authorized API call.
type googleMock struct {
	server *httptest.Server
	config playstore.Config
	// requests receives the method and escaped path of each API call.
	requests chan string
}

func startGoogleMock(t *testing.T, status int, body string) *googleMock {
	t.Helper()
	key, err := generateKey()
	require.NoError(t, err)
	mock := &googleMock{requests: make(chan string, 10)}

	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", func(w http.ResponseWriter, r *http.Request) {
		claims := jwt.MapClaims{}
		r.Body = http.MaxBytesReader(w, r.Body, 1<<20)
		_, err := jwt.ParseWithClaims(r.FormValue("assertion"), claims, func(*jwt.Token) (any, error) { return key.Public(), nil })
		if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
			http.Error(w, `{"error":"invalid_grant"}`, http.StatusBadRequest)
			return
		}
		_, _ = io.WriteString(w, `{"access_token":"`+accessToken+`","token_type":"Bearer","expires_in":3599}`)
	})
	mux.HandleFunc("/androidpublisher/", func(w http.ResponseWriter, r *http.Request) {
		if r.Header.Get("Authorization") != "Bearer "+accessToken {
			w.WriteHeader(http.StatusUnauthorized)
			return
		}
		mock.requests <- r.Method + " " + r.URL.EscapedPath()
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	})
	mock.server = httptest.NewServer(mux)
	t.Cleanup(mock.server.Close)

	der, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	keyFile, err := json.Marshal(map[string]string{
		"client_email": "verifier@example.com",
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der})),
		"token_uri":    mock.server.URL + "/token",
	})
	require.NoError(t, err)
	mock.config = playstore.Config{PackageName: "com.example.siteslip", ServiceAccountKey: string(keyFile)}
	return mock
}

func (m *googleMock) newClient(t *testing.T) *playstore.Client {
	t.Helper()
	client, err := playstore.NewClient(t.Context(), m.config, m.server.URL)
	require.NoError(t, err)
	return client
}
