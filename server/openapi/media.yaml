paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Upload an image
      description: |
        The image is turned upright, scaled down to at most 1,280 pixels a side and re-encoded as
        JPEG without metadata. Fails with 413 `image_too_large` past 10 MB or 50 megapixels, and
        with 422 `image_unreadable` unless it is a JPEG, PNG or WebP image.
      x-timeout-seconds: 180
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
          description: The stored image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
  /media/{fileName}:
    get:
      operationId: getMedia
      summary: Download an image by its unguessable name
      security: []
      parameters:
        - { name: fileName, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
components:
  schemas:
    Media:
      type: object
      required: [url]
      properties:
        url: { type: string, description: Relative to the API address. }
