paths:
  /media:
    post:
      operationId: uploadMedia
      description: Stores a JPEG, PNG or WebP photo, or a PDF, of at most 10 MB. It is deleted after a day unless an item attaches it.
      x-access: [user]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored file.
          content: { application/json: { schema: { $ref: '#/components/schemas/UploadedMedia' } } }
  /media/{id}:
    get:
      operationId: downloadMedia
      description: Needs the same access as the item that the file is attached to.
      x-access: [user]
      parameters:
        - { name: id, in: path, required: true, description: The file name with its extension., schema: { type: string, pattern: '^[0-9a-f-]{36}\.(jpg|pdf|mp3)$' } }
        - { name: thumbnail, in: query, description: Selects the small version of a photo., schema: { type: boolean } }
        - { name: Range, in: header, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The file.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '206':
          description: The requested range.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '416': { description: The range is outside the file. }
components:
  schemas:
    MediaURL:
      type: string
      description: The url that POST /media returned. That of a PDF carries the original file name in the query parameter name.
      maxLength: 1000
      pattern: '^/media/[0-9a-f-]{36}\.(jpg|pdf\?name=\S+)$'
    MediaURLs: { type: array, maxItems: 5, uniqueItems: true, items: { $ref: '#/components/schemas/MediaURL' } }
    UploadedMedia:
      type: object
      required: [url]
      properties:
        url: { $ref: '#/components/schemas/MediaURL' }
