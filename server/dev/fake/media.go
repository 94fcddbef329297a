package fake

import (
	"gocloud.dev/blob"
	"gocloud.dev/blob/memblob"

	"madang/server/internal/app"
)

// Media holds an in-memory bucket.
type Media struct {
	Bucket *blob.Bucket
}

func (m *Media) install(adapters *app.Adapters) {
	m.Bucket = memblob.OpenBucket(nil)
	adapters.Media.Bucket = m.Bucket
}
