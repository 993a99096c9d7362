package appstore

import (
	"crypto"
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"
)

const chainLength = 3

// Apple's root also issues certificates to third parties. Only the App Store's carry these extensions.
var (
	leafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// verifyChain returns the signing key of an x5c header that leads to the pinned root at signedAt.
func verifyChain(x5c any, rootFingerprint string, signedAt time.Time) (crypto.PublicKey, error) {
	chain, err := parseChain(x5c)
	if err != nil {
		return nil, err
	}
	leaf, intermediate, root := chain[0], chain[1], chain[2]
	if fmt.Sprintf("%x", sha256.Sum256(root.Raw)) != rootFingerprint {
		return nil, errors.New("x5c does not end in the pinned root")
	}
	if !hasExtension(leaf, leafExtensionID) || !hasExtension(intermediate, intermediateExtensionID) {
		return nil, errors.New("x5c lacks the App Store extensions")
	}

	options := x509.VerifyOptions{
		Roots:         x509.NewCertPool(),
		Intermediates: x509.NewCertPool(),
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	}
	options.Roots.AddCert(root)
	options.Intermediates.AddCert(intermediate)
	verifiedChains, err := leaf.Verify(options)
	if err != nil {
		return nil, err
	}
	if len(verifiedChains[0]) != chainLength {
		return nil, errors.New("the x5c intermediate did not issue the leaf")
	}
	return leaf.PublicKey, nil
}

func parseChain(x5c any) ([]*x509.Certificate, error) {
	entries, _ := x5c.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), chainLength)
	}
	chain := make([]*x509.Certificate, chainLength)
	for index, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if chain[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

func hasExtension(certificate *x509.Certificate, id asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(id) })
}
