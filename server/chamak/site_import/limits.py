MAX_FILE_MEGABYTES = 5
MAX_ROW_COUNT = 5_000
# Includes empty rows.
MAX_SCANNED_ROW_COUNT = 20_000
MAX_HEADER_ROW_NUMBER = 30
MAX_COLUMN_COUNT = 100
MAX_SHEET_COUNT = 50

# MAX_ROW_COUNT rows with every column filled take 3.7 MB and 420,000 tags.
MAX_EXPANDED_BYTES = 20 * 1024 * 1024
MAX_XML_TAG_COUNT = 600_000
# Styles and other parts without cell values take several times longer per tag to parse.
MAX_METADATA_TAG_COUNT = 50_000
