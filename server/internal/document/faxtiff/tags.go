package faxtiff

// The tags and values of TIFF 6.0 that this package reads or writes.

const (
	tagNewSubfileType      = 254
	tagImageWidth          = 256
	tagImageLength         = 257
	tagBitsPerSample       = 258
	tagCompression         = 259
	tagPhotometric         = 262
	tagFillOrder           = 266
	tagStripOffsets        = 273
	tagOrientation         = 274
	tagSamplesPerPixel     = 277
	tagRowsPerStrip        = 278
	tagStripByteCounts     = 279
	tagXResolution         = 282
	tagYResolution         = 283
	tagPlanarConfiguration = 284
	tagT4Options           = 292
	tagResolutionUnit      = 296
	tagPredictor           = 317
	tagColorMap            = 320
	tagTileWidth           = 322
	tagTileLength          = 323
	tagTileOffsets         = 324
	tagTileByteCounts      = 325
	tagExtraSamples        = 338
	tagSampleFormat        = 339
	tagJPEGTables          = 347
)

const (
	compressionNone            = 1
	compressionModifiedHuffman = 2
	compressionGroup3          = 3
	compressionGroup4          = 4
	compressionLZW             = 5
	compressionJPEG            = 7
	compressionDeflate         = 8
	compressionPackBits        = 32773
	compressionLegacyDeflate   = 32946
)

const (
	photometricMinIsWhite = 0
	photometricMinIsBlack = 1
	photometricRGB        = 2
	photometricPalette    = 3
	photometricCMYK       = 5
)
