package appstore

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"fmt"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/internal/entitlement"
)

// signedAt lies within the validity of the generated certificates, which have all since expired.
var signedAt = time.Date(2020, 6, 1, 0, 0, 0, 0, time.UTC)

type keyPair struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

// issueCertificate returns a self-signed certificate when issuer is nil.
func issueCertificate(t *testing.T, name string, issuer *keyPair, extensionIDs ...asn1.ObjectIdentifier) *keyPair {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: name},
		NotBefore:             signedAt.AddDate(-1, 0, 0),
		NotAfter:              signedAt.AddDate(1, 0, 0),
		BasicConstraintsValid: true,
		IsCA:                  name != "leaf",
	}
	for _, id := range extensionIDs {
		template.ExtraExtensions = append(template.ExtraExtensions, pkix.Extension{Id: id, Value: asn1.NullBytes})
	}
	if issuer == nil {
		issuer = &keyPair{certificate: template, key: key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, key.Public(), issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &keyPair{certificate: certificate, key: key}
}

type testChain struct {
	leaf, intermediate, root *keyPair
}

func newChain(t *testing.T) testChain {
	t.Helper()
	root := issueCertificate(t, "root", nil)
	intermediate := issueCertificate(t, "intermediate", root, intermediateExtensionID)
	return testChain{leaf: issueCertificate(t, "leaf", intermediate, leafExtensionID), intermediate: intermediate, root: root}
}

func (c testChain) newVerifier() *Verifier {
	return &Verifier{Config: Config{BundleID: bundleID}, RootFingerprint: fmt.Sprintf("%x", sha256.Sum256(c.root.certificate.Raw))}
}

func (c testChain) sign(t *testing.T, payload jwt.MapClaims) string {
	t.Helper()
	return signPayload(t, payload, c.leaf.key, c.leaf, c.intermediate, c.root)
}

func signPayload(t *testing.T, payload jwt.MapClaims, key *ecdsa.PrivateKey, chain ...*keyPair) string {
	t.Helper()
	x5c := make([]string, len(chain))
	for index, pair := range chain {
		x5c[index] = base64.StdEncoding.EncodeToString(pair.certificate.Raw)
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, payload)
	token.Header["x5c"] = x5c
	receipt, err := token.SignedString(key)
	require.NoError(t, err)
	return receipt
}

func TestReceiptWithoutAValidChainAndSignatureIsRefused(t *testing.T) {
	trusted, foreign := newChain(t), newChain(t)
	plainLeaf := issueCertificate(t, "leaf", trusted.intermediate)
	plainIntermediate := issueCertificate(t, "intermediate", trusted.root)
	leafOfPlainIntermediate := issueCertificate(t, "leaf", plainIntermediate, leafExtensionID)
	leafOfRoot := issueCertificate(t, "leaf", trusted.root, leafExtensionID)
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, newPayload()).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for name, receipt := range map[string]string{
		"not a JWS":                      "receipt",
		"unsigned":                       unsigned,
		"another root":                   foreign.sign(t, newPayload()),
		"pinned root appended":           testChain{foreign.leaf, foreign.intermediate, trusted.root}.sign(t, newPayload()),
		"leaf without extension":         testChain{plainLeaf, trusted.intermediate, trusted.root}.sign(t, newPayload()),
		"intermediate without extension": testChain{leafOfPlainIntermediate, plainIntermediate, trusted.root}.sign(t, newPayload()),
		"intermediate bypassed":          testChain{leafOfRoot, trusted.intermediate, trusted.root}.sign(t, newPayload()),
		"two certificates":               signPayload(t, newPayload(), trusted.leaf.key, trusted.leaf, trusted.intermediate),
		"signed by another key":          signPayload(t, newPayload(), foreign.leaf.key, trusted.leaf, trusted.intermediate, trusted.root),
		"signed after expiry":            trusted.sign(t, newPayloadWith("signedDate", signedAt.AddDate(2, 0, 0).UnixMilli())),
	} {
		_, err := trusted.newVerifier().Verify(t.Context(), receipt)

		assert.ErrorIs(t, err, entitlement.ErrInvalidReceipt, name)
	}
}
