// Package playstore verifies and acknowledges subscriptions through the Google Play Developer API.
package playstore

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
	oauth2jwt "golang.org/x/oauth2/jwt"

	"siteslip/server/internal/entitlement"
)

const (
	// GoogleBaseURL is the address of the Google Play Developer API.
	GoogleBaseURL = "https://androidpublisher.googleapis.com"

	oauthScope      = "https://www.googleapis.com/auth/androidpublisher"
	requestTimeout  = 6 * time.Second
	maxResponseSize = 1 << 20
	maxTokenLength  = 4096
)

// Config describes the app in Google Play.
type Config struct {
	PackageName string `env:"PACKAGE_NAME"`
	// ServiceAccountKey is the JSON text of the key file.
	ServiceAccountKey   string `env:"SERVICE_ACCOUNT_FILE,file"`
	AcceptTestPurchases bool   `env:"ACCEPT_TEST_PURCHASES"`
}

// Client implements entitlement.Verifier and entitlement.Acknowledger.
type Client struct {
	httpClient          *http.Client
	purchasesURL        string
	acceptTestPurchases bool
}

// NewClient validates config without contacting baseURL.
func NewClient(ctx context.Context, config Config, baseURL string) (*Client, error) {
	var key struct {
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	if json.Unmarshal([]byte(config.ServiceAccountKey), &key) != nil || key.ClientEmail == "" || key.PrivateKey == "" || key.TokenURI == "" {
		return nil, errors.New("the Google Play service account key must be JSON with client_email, private_key and token_uri")
	}
	if _, err := jwt.ParseRSAPrivateKeyFromPEM([]byte(key.PrivateKey)); err != nil {
		return nil, fmt.Errorf("parse the Google Play service account's private_key: %w", err)
	}
	credentials := oauth2jwt.Config{
		Email:        key.ClientEmail,
		PrivateKey:   []byte(key.PrivateKey),
		PrivateKeyID: key.PrivateKeyID,
		TokenURL:     key.TokenURI,
		Scopes:       []string{oauthScope},
	}
	// The client in the context fetches access tokens, which no request context can cancel.
	httpClient := credentials.Client(context.WithValue(context.WithoutCancel(ctx), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout}))
	httpClient.Timeout = requestTimeout
	return &Client{
		httpClient:          httpClient,
		purchasesURL:        baseURL + "/androidpublisher/v3/applications/" + url.PathEscape(config.PackageName) + "/purchases",
		acceptTestPurchases: config.AcceptTestPurchases,
	}, nil
}

// Verify asks Google for the current state of a purchase token.
func (c *Client) Verify(ctx context.Context, token string) (entitlement.Verification, error) {
	// Escaping leaves the path segments "." and ".." as they are.
	if strings.Trim(token, ".") == "" || len(token) > maxTokenLength {
		return entitlement.Verification{}, fmt.Errorf("%w: malformed purchase token", entitlement.ErrInvalidReceipt)
	}
	// Taken before the call, so that a slow reply cannot overwrite a more recent one.
	observedAt := time.Now()
	body, err := c.callAPI(ctx, http.MethodGet, "/subscriptionsv2/tokens/"+url.PathEscape(token), http.NoBody)
	if err != nil {
		return entitlement.Verification{}, err
	}
	var reply subscription
	if err := json.Unmarshal(body, &reply); err != nil {
		return entitlement.Verification{}, fmt.Errorf("%w: decode subscription: %w", entitlement.ErrStoreUnavailable, err)
	}
	if reply.TestPurchase != nil && !c.acceptTestPurchases {
		return entitlement.Verification{}, fmt.Errorf("%w: test purchases are not accepted", entitlement.ErrInvalidReceipt)
	}
	return reply.toVerification(token, observedAt)
}

// Acknowledge tells Google that the purchase was granted, which prevents its automatic refund.
func (c *Client) Acknowledge(ctx context.Context, productID, token string) error {
	path := "/subscriptions/" + url.PathEscape(productID) + "/tokens/" + url.PathEscape(token) + ":acknowledge"
	_, err := c.callAPI(ctx, http.MethodPost, path, strings.NewReader("{}"))
	return err
}

func (c *Client) callAPI(ctx context.Context, method, path string, requestBody io.Reader) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.purchasesURL+path, requestBody)
	if err != nil {
		return nil, wrapTransportError(err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, wrapTransportError(err)
	}
	defer response.Body.Close()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseSize))
	if err != nil {
		return nil, wrapTransportError(err)
	}
	return body, classifyResponse(response.StatusCode, body)
}

// wrapTransportError drops the URL, which holds the purchase token, because the error is logged.
func wrapTransportError(err error) error {
	if urlErr, hasURL := errors.AsType[*url.Error](err); hasURL {
		err = urlErr.Err
	}
	return fmt.Errorf("%w: %w", entitlement.ErrStoreUnavailable, err)
}

// classifyResponse returns ErrInvalidReceipt only when Google rejects the token. Wrong
// credentials, a wrong package name and an exhausted quota are outages, after which the app retries.
func classifyResponse(status int, body []byte) error {
	if status == http.StatusOK || status == http.StatusNoContent {
		return nil
	}
	isTokenRefusal := status == http.StatusBadRequest || status == http.StatusNotFound || status == http.StatusGone
	if isTokenRefusal && !strings.Contains(string(body), `"applicationNotFound"`) {
		return fmt.Errorf("%w: Google Play answered %d", entitlement.ErrInvalidReceipt, status)
	}
	return fmt.Errorf("%w: Google Play answered %d", entitlement.ErrStoreUnavailable, status)
}
