// Package badinput_test sends generated invalid and extreme requests to every operation of the
// contract, and checks that none causes a server error.
package badinput_test

import (
	"flag"
	"hash/crc64"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	contract "tercet/server/api"
	"tercet/server/test/testserver"
)

var (
	seed         = flag.Uint64("seed", 1, "seed of the generated requests")
	requestCount = flag.Int("requests", 40, "number of requests per operation")
)

// validRequestLimit bounds the valid requests that are sent until one succeeds.
const validRequestLimit = 100

// alwaysRefusedIDs are the operations that need a secret or a state that the fixture lacks.
var alwaysRefusedIDs = []string{"signUp", "signIn", "verifyCode", "completeAuthorization", "deleteMe"}

// operation is one operation of the contract.
type operation struct {
	*openapi3.Operation
	method, path string
	// parameters include those of the path item.
	parameters openapi3.Parameters
}

func listOperations(t *testing.T) (operations []operation) {
	document, err := contract.Load()
	require.NoError(t, err)
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations = append(operations, operation{definition, method, path, slices.Concat(pathItem.Parameters, definition.Parameters)})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.OperationID, b.OperationID) })
	return operations
}

// newGenerator returns a generator whose choices depend only on the seed and the test's name.
func newGenerator(t *testing.T, f *fixture) *generator {
	stream := crc64.Checksum([]byte(t.Name()), crc64.MakeTable(crc64.ISO))
	return &generator{fixture: f, random: rand.New(rand.NewPCG(*seed, stream))}
}

func TestNoGeneratedRequestCausesServerError(t *testing.T) {
	server := testserver.New(t, withCheckout)
	for _, tested := range listOperations(t) {
		t.Run(tested.OperationID, func(t *testing.T) {
			t.Parallel()
			g := newGenerator(t, newFixture(t, server))
			hasSucceeded := slices.Contains(alwaysRefusedIDs, tested.OperationID)
			sendGeneratedRequest := func() {
				status := g.sendRequest(t, tested)
				hasSucceeded = hasSucceeded || status < http.StatusMultipleChoices
			}

			for range *requestCount {
				g.extremeRate, g.invalidRate = chooseValue(g, 0.2, 0.5, 0.9), chooseValue(g, 0, 0, 0.1, 0.4)
				sendGeneratedRequest()
			}
			g.extremeRate, g.invalidRate = 0, 0
			for index := 0; index < validRequestLimit && !hasSucceeded; index++ {
				sendGeneratedRequest()
			}

			assert.True(t, hasSucceeded, "no request reached the end of the handler; the fixture may lack a value")
		})
	}
}

func TestStoredExtremeValuesBreakNoLaterRequestOrJob(t *testing.T) {
	server := testserver.New(t, withCheckout)
	g := newGenerator(t, newFixture(t, server))
	g.extremeRate = 0.5
	// Later requests need the fixture's session, owner and entities.
	operations := slices.DeleteFunc(listOperations(t), func(listed operation) bool {
		return listed.method == http.MethodDelete || listed.OperationID == "signOut" || listed.OperationID == "updateMember"
	})

	for range *requestCount / 2 {
		for _, tested := range operations {
			g.sendRequest(t, tested)
		}
		server.RunJobs(t)
	}
}

// sendRequest fails the test on a 5xx, and on a response that violates the contract.
func (g *generator) sendRequest(t *testing.T, tested operation) (status int) {
	t.Helper()
	path := g.generatePath(tested)
	body, options := g.generateBody(t, tested)
	options = append(options, g.generateHeaders()...)

	response := g.fixture.getSender(tested).Send(t, tested.method, path, body, options...)

	assert.Less(t, response.Status, http.StatusInternalServerError, "seed %d: %s %.500s %.1000q: %s", *seed, tested.method, path, body, response.Body)
	return response.Status
}
