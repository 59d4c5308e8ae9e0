package api

import (
	"bytes"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"io"
	"net/http"

	"faxroom/server/internal/apperror"
)

var errInvalidSignature = apperror.New(apperror.CodeUnauthenticated, "The X-Signature header doesn't match the body.")

// verifySignature checks that X-Signature is the hex HMAC-SHA256 of the body, and leaves the body
// readable. An empty secret refuses every request.
func verifySignature(r *http.Request, secret []byte) error {
	signature, err := hex.DecodeString(r.Header.Get("X-Signature"))
	if err != nil || len(secret) == 0 {
		return errInvalidSignature
	}
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return err
	}
	hash := hmac.New(sha256.New, secret)
	hash.Write(body)
	if !hmac.Equal(signature, hash.Sum(nil)) {
		return errInvalidSignature
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}
