paths:
  /items/{id}/attachments:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listAttachments
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: 'Attachments, oldest first.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttachmentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: uploadAttachment
      # The file limit, plus 1 MiB for multipart framing.
      x-max-body-bytes: 53477376
      description: >-
        A file over 52,428,800 bytes is refused with `file_too_large`, and an executable, installer
        or script with `unsupported_file`.
      parameters:
        - name: attachmentId
          in: query
          description: The client-generated ID of the attachment.
          schema: { type: string, format: uuid }
        - name: fileName
          in: query
          description: Overrides the file name of the multipart part.
          schema: { type: string, minLength: 1, maxLength: 255 }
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
          description: The created attachment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Problem' }
  /attachments/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    delete:
      operationId: deleteAttachment
      description: Allowed for the uploader, the item's creator and the project owner.
      responses:
        '204': { description: The attachment is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /attachments/{id}/content:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: downloadAttachment
      description: Supports `Range` and conditional requests.
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '206': { description: The requested range. }
        '304': { description: The cached copy is current. }
        '416': { description: The range lies outside the file. }
        default: { $ref: '#/components/responses/Problem' }
  /attachments/{id}/thumbnail:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: downloadThumbnail
      responses:
        '200':
          description: A JPEG of at most 480 pixels a side, when `hasThumbnail` is true.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        '304': { description: The cached copy is current. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Attachment:
      type: object
      required:
        [
          id,
          itemId,
          storageKey,
          fileName,
          mimeType,
          sizeBytes,
          hasThumbnail,
          dropboxPath,
          uploadedBy,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        itemId: { type: string, format: uuid }
        storageKey: { type: string }
        fileName: { type: string }
        mimeType: { type: string, description: Detected from the content. }
        sizeBytes: { type: integer, format: int64 }
        hasThumbnail: { type: boolean }
        dropboxPath: { type: string, nullable: true }
        uploadedBy: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
    AttachmentPage:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        nextCursor: { type: string, nullable: true }
