package app

// heapBallast makes the garbage collector allow 32 MiB more allocation between cycles. The live heap of a server
// without sockets is about 10 MB, so under load it would collect 30 times a second. A higher GOGC would instead
// multiply the peaks of sockets, imports and photos. The slice is never written, so its pages are not resident.
var heapBallast = make([]byte, 32<<20) //nolint:unused // Its only purpose is to be live.
