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

// jsonSerializer is GORM's serializer:json with a faster decoder. encoding/json took 16% of the CPU
// time of listing offers.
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
	return sonic.ConfigStd.Unmarshal(encoded, fieldValue.Addr().Interface())
}
