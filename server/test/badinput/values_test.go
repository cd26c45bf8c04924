package badinput_test

import (
	"encoding/base64"
	"maps"
	"math"
	"math/rand/v2"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

const (
	// defaultMaxLength applies to a string or an array whose schema has no limit.
	defaultMaxLength = 1000
	// maxGeneratedLength keeps a request small enough to be sent whole before it is refused.
	maxGeneratedLength = 20_000
)

// resourcesByNamePart finds the entities that an ID parameter or property refers to.
var resourcesByNamePart = [][2]string{
	{"project", "projects"}, {"item", "items"}, {"tag", "tags"}, {"before", "checklist"},
	{"assignee", "users"}, {"mention", "users"}, {"editor", "users"}, {"user", "users"},
}

// generator draws each value of a request as valid, extreme or invalid.
type generator struct {
	fixture                  *fixture
	random                   *rand.Rand
	extremeRate, invalidRate float64
}

func chooseValue[Value any](g *generator, values ...Value) Value {
	return values[g.random.IntN(len(values))]
}

func (g *generator) drawBool(probability float64) bool {
	return g.random.Float64() < probability
}

// generateValue returns a value for the parameter or property called name.
func (g *generator) generateValue(name string, schema *openapi3.Schema) any {
	isExtreme := g.drawBool(g.extremeRate)
	switch {
	case len(schema.AllOf) > 0:
		return g.generateValue(name, schema.AllOf[0].Value)
	case g.drawBool(g.invalidRate):
		return chooseValue(g, invalidValues...)
	case schema.Nullable && g.drawBool(0.2):
		return nil
	case len(schema.Enum) > 0:
		return chooseValue(g, schema.Enum...)
	case schema.Type.Is(openapi3.TypeObject):
		return g.generateObject(schema)
	case schema.Type.Is(openapi3.TypeArray):
		return g.generateArray(name, schema, isExtreme)
	case schema.Type.Is(openapi3.TypeBoolean):
		return g.drawBool(0.5)
	case schema.Format == "uuid":
		return g.generateID(name, isExtreme)
	case !isExtreme && g.fixture.valuesByName[name] != nil:
		return chooseValue(g, g.fixture.valuesByName[name]...)
	case schema.Type.Is(openapi3.TypeInteger):
		return g.generateInteger(schema, isExtreme)
	case isExtreme:
		return g.generateExtremeString(name, schema)
	case schema.Format == "date-time":
		return validTime
	case schema.Format == "date":
		return "2027-03-08"
	default:
		return "Book the hall"
	}
}

func (g *generator) generateObject(schema *openapi3.Schema) JSON {
	object, optionalRate := JSON{}, chooseValue(g, 0.15, 0.3, 0.6)
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		if g.shouldInclude(slices.Contains(schema.Required, name), optionalRate) {
			object[name] = g.generateValue(name, schema.Properties[name].Value)
		}
	}
	return object
}

func (g *generator) shouldInclude(isRequired bool, optionalRate float64) bool {
	if isRequired {
		return !g.drawBool(g.invalidRate)
	}
	return g.drawBool(optionalRate)
}

func (g *generator) generateArray(name string, schema *openapi3.Schema, isExtreme bool) []any {
	length := 1
	if isExtreme {
		length = chooseValue(g, 0, 2, 2, g.drawLengthAtLimit(schema.MaxItems))
	}
	elements := make([]any, length)
	// A long array repeats one element, since one invalid element among many is nearly certain.
	for index := range elements {
		if index < 2 {
			elements[index] = g.generateValue(name, schema.Items.Value)
		} else {
			elements[index] = elements[0]
		}
	}
	return elements
}

// drawLengthAtLimit returns the limit, or one more for an invalid value.
func (g *generator) drawLengthAtLimit(limit *uint64) int {
	length := defaultMaxLength
	if limit != nil {
		length = min(int(*limit), maxGeneratedLength)
	}
	if g.drawBool(g.invalidRate) {
		length++
	}
	return length
}

// generateID returns the ID of a fitting entity. An extreme ID is that of any entity.
func (g *generator) generateID(name string, isExtreme bool) string {
	idsByResource := g.fixture.idsByResource
	if isExtreme && g.drawBool(0.5) {
		resource := chooseValue(g, slices.Sorted(maps.Keys(idsByResource))...)
		return strings.ToUpper(chooseValue(g, idsByResource[resource]...).String())
	}
	for _, mapping := range resourcesByNamePart {
		if strings.Contains(strings.ToLower(name), mapping[0]) {
			return chooseValue(g, idsByResource[mapping[1]]...).String()
		}
	}
	return chooseValue(g, uuid.New(), idsByResource["checklist"][0]).String()
}

func (g *generator) generateInteger(schema *openapi3.Schema, isExtreme bool) int64 {
	if !isExtreme {
		return 1
	}
	minimum, maximum := int64(math.MinInt64), chooseValue[int64](g, math.MaxInt32+1, 1<<53, math.MaxInt64)
	if schema.Min != nil {
		minimum = int64(*schema.Min)
	}
	if schema.Max != nil {
		maximum = int64(*schema.Max)
	}
	return chooseValue(g, minimum, maximum)
}

func (g *generator) generateExtremeString(name string, schema *openapi3.Schema) string {
	switch {
	case name == "cursor":
		return base64.RawURLEncoding.EncodeToString([]byte(chooseValue(g, extremeCursorKeys...)))
	case schema.Format == "date-time":
		return chooseValue(g, extremeTimes...)
	case schema.Format == "date":
		return chooseValue(g, extremeDates...)
	}
	text := []rune(chooseValue(g, extremeTexts...))
	if len(text) > 0 && g.drawBool(0.4) {
		length := g.drawLengthAtLimit(schema.MaxLength)
		text = slices.Repeat(text, length/len(text)+1)[:length]
	}
	return string(text)
}
