package httpapi

import (
	"context"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	contract "tercet/server/api"
	"tercet/server/internal/access"
	"tercet/server/internal/apperror"
	"tercet/server/internal/idempotency"
)

// An operation's x-max-body-bytes overrides these limits.
const (
	maxJSONBodyBytes     = 1 << 20
	maxStreamedBodyBytes = 64 << 20
)

const maxIdempotencyKeyLength = 255

// operation is what the middleware needs to know about one operation of the contract.
type operation struct {
	route        *routers.Route
	isPublic     bool
	hasJSONBody  bool
	maxBodyBytes int64
}

// loadOperations indexes the contract by method and Gin path, such as "GET /api/v1/items/:id".
var loadOperations = sync.OnceValues(func() (map[string]operation, error) {
	document, err := contract.Load()
	if err != nil {
		return nil, err
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operations[method+" "+contract.BasePath+toGinPath.Replace(path)] = newOperation(route)
		}
	}
	return operations, nil
})

func newOperation(route *routers.Route) operation {
	definition := route.Operation
	created := operation{
		route:        route,
		isPublic:     definition.Security != nil && len(*definition.Security) == 0,
		maxBodyBytes: maxJSONBodyBytes,
	}
	if definition.RequestBody != nil {
		created.hasJSONBody = definition.RequestBody.Value.Content[gin.MIMEJSON] != nil
		if !created.hasJSONBody {
			created.maxBodyBytes = maxStreamedBodyBytes
		}
	}
	if limit, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
		created.maxBodyBytes = int64(limit)
	}
	return created
}

// admitRequest authenticates and validates each API request before its handler runs.
func (s *Server) admitRequest(operations map[string]operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		requested := operations[c.Request.Method+" "+c.FullPath()]
		if !requested.isPublic {
			if err := s.authenticateRequest(c); err != nil {
				WriteError(c, err)
				return
			}
		}
		if err := readIdempotencyKey(c); err != nil {
			WriteError(c, err)
			return
		}
		if err := s.validateRequest(c, requested); err != nil {
			WriteError(c, err)
		}
	}
}

// authenticateRequest adds the actor to the request's context.
func (s *Server) authenticateRequest(c *gin.Context) error {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return apperror.Unauthenticated()
	}
	ctx := c.Request.Context()
	actor, err := s.Accounts.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	c.Request = c.Request.WithContext(context.WithValue(ctx, actorKey{}, actor))
	return nil
}

// readIdempotencyKey adds a write's key to its context. A link visitor's key has a zero user ID,
// and is scoped by the share token in the path.
func readIdempotencyKey(c *gin.Context) error {
	key := c.GetHeader("Idempotency-Key")
	if len(key) > maxIdempotencyKeyLength {
		return apperror.InvalidField("Idempotency-Key", "too_long", "maximum string length is 255")
	}
	if key != "" && c.Request.Method != http.MethodGet {
		ctx := c.Request.Context()
		actor, _ := ctx.Value(actorKey{}).(access.Actor)
		c.Request = c.Request.WithContext(idempotency.WithKey(ctx, actor.ID, c.Request.Method, c.Request.URL.Path, key))
	}
	return nil
}
