package database

import (
	"context"
	"reflect"

	"github.com/bytedance/sonic"
	"gorm.io/gorm/schema"
)

func init() {
	schema.RegisterSerializer("json", jsonSerializer{})
}

// jsonSerializer is GORM's serializer:json with a faster decoder than encoding/json.
type jsonSerializer struct {
	schema.JSONSerializer
}

func (s jsonSerializer) Scan(ctx context.Context, field *schema.Field, row reflect.Value, columnValue any) error {
	encoded, isBytes := columnValue.([]byte)
	if !isBytes {
		return s.JSONSerializer.Scan(ctx, field, row, columnValue)
	}
	fieldValue := field.ReflectValueOf(ctx, row)
	fieldValue.SetZero()
	// PostgreSQL has validated the strings, and they can share the one copy that sonic makes of encoded.
	return sonic.Unmarshal(encoded, fieldValue.Addr().Interface())
}
