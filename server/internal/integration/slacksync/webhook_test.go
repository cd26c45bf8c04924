package slacksync

import (
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestSignatureMatchesReferenceVector(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		// This advances the bubble's fake clock.
		time.Sleep(time.Until(time.Unix(1700000000, 0)))
		header := http.Header{
			"X-Slack-Request-Timestamp": {"1700000000"},
			"X-Slack-Signature":         {"v0=430ac34e878c22275017ed81bd214b36eb77857c6cb097283cc2e097e9b18558"},
		}

		assert.NoError(t, verifySignature(header, []byte(`{"type":"event_callback"}`), "test-secret"))
	})
}
