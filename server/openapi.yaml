openapi: 3.0.3
info:
  title: Ovalo API
  version: 1.0.0
  description: Face analysis, coach replies and the daily fair-use count. There are no accounts.
paths:
  /analyze:
    post:
      operationId: analyzePhoto
      summary: Measure the face in a photo
      description: The photo is held in memory and discarded. Only a successful scan is counted.
      parameters:
        - $ref: '#/components/parameters/InstallId'
        - $ref: '#/components/parameters/UtcOffsetMinutes'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo:
                  type: string
                  format: binary
                  description: A JPEG of at most 2 MiB and 2048 px on a side.
      responses:
        '200':
          description: The analysis.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnalysisResponse' }
        '400': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '422': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/RetryableError' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/RetryableError' }
  /coach:
    post:
      operationId: askCoach
      summary: Answer a message to the coach
      description: No text is stored or logged. A reply to distress or an emergency is never counted or refused.
      parameters:
        - $ref: '#/components/parameters/InstallId'
        - $ref: '#/components/parameters/UtcOffsetMinutes'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CoachRequest' }
      responses:
        '200':
          description: The reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoachResponse' }
        '400': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/RetryableError' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/RetryableError' }
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the database and the models are ready
      responses:
        '200':
          description: Ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HealthResponse' }
        '503': { $ref: '#/components/responses/RetryableError' }
components:
  parameters:
    InstallId:
      name: X-Install-Id
      in: header
      required: true
      schema: { type: string, format: uuid }
    UtcOffsetMinutes:
      name: X-Utc-Offset-Minutes
      in: header
      description: Minutes east of UTC. Daily limits reset at midnight in this offset.
      schema: { type: integer, minimum: -720, maximum: 840, default: 0 }
  responses:
    Error:
      description: The request failed; `code` gives the cause.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    RetryableError:
      description: The request can succeed later.
      headers:
        Retry-After:
          description: Seconds until a retry can succeed.
          required: true
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
  schemas:
    ErrorResponse:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers. Clients select wording by `code`. }
        reason: { $ref: '#/components/schemas/ImageQualityReason' }
        limit: { $ref: '#/components/schemas/RateLimitKind' }
    ErrorCode:
      type: string
      enum:
        - INVALID_REQUEST
        - INVALID_IMAGE
        - TOO_LARGE
        - NO_FACE
        - MULTI_FACE
        - LOW_IMAGE_QUALITY
        - RATE_LIMIT
        - SERVICE_UNAVAILABLE
        - INTERNAL
    ImageQualityReason:
      description: Present with `LOW_IMAGE_QUALITY`.
      type: string
      enum: [turned, too_small, cut_off, too_dark, too_blurred]
    RateLimitKind:
      description: Present with `RATE_LIMIT`. `daily` is per install, `ip` is per address and minute.
      type: string
      enum: [daily, ip]
    HealthResponse:
      type: object
      required: [modelVersion]
      properties:
        modelVersion: { type: string }
    FaceShape:
      type: string
      enum: [oval, round, square, heart, diamond, oblong, triangle]
    AnalysisResponse:
      type: object
      required:
        - faceShape
        - secondShape
        - confidence
        - explanation
        - measurements
        - typicalRanges
        - scores
        - retakeNoise
        - landmarks
        - photoWarnings
        - modelVersion
        - recommendations
        - stylesToAvoid
      properties:
        faceShape: { $ref: '#/components/schemas/FaceShape' }
        secondShape: { $ref: '#/components/schemas/FaceShape' }
        confidence:
          description: The chance that a retake gives the same shape. Below 0.5 is borderline.
          type: number
          format: double
          minimum: 0
          maximum: 1
        explanation: { type: string }
        measurements: { $ref: '#/components/schemas/Measurements' }
        typicalRanges: { $ref: '#/components/schemas/TypicalRanges' }
        scores: { $ref: '#/components/schemas/Scores' }
        retakeNoise:
          description: For each score, the largest difference that a retake alone commonly produces.
          allOf: [{ $ref: '#/components/schemas/Scores' }]
        landmarks: { $ref: '#/components/schemas/Landmarks' }
        photoWarnings:
          type: array
          items: { $ref: '#/components/schemas/PhotoWarning' }
        modelVersion: { type: string }
        recommendations:
          type: array
          items: { $ref: '#/components/schemas/Recommendation' }
        stylesToAvoid:
          type: array
          items: { $ref: '#/components/schemas/StyleToAvoid' }
    Measurements:
      type: object
      required: [faceLengthToWidth, foreheadToJaw, cheekboneToJaw, jawAngleDeg]
      properties:
        faceLengthToWidth: { type: number, format: double }
        foreheadToJaw: { type: number, format: double }
        cheekboneToJaw: { type: number, format: double }
        jawAngleDeg: { type: number, format: double }
    TypicalRanges:
      type: object
      required: [faceLengthToWidth, foreheadToJaw, cheekboneToJaw, jawAngleDeg]
      properties:
        faceLengthToWidth: { $ref: '#/components/schemas/Range' }
        foreheadToJaw: { $ref: '#/components/schemas/Range' }
        cheekboneToJaw: { $ref: '#/components/schemas/Range' }
        jawAngleDeg: { $ref: '#/components/schemas/Range' }
    Range:
      type: object
      required: [low, high]
      properties:
        low: { type: number, format: double }
        high: { type: number, format: double }
    Score: { type: integer, minimum: 0, maximum: 100 }
    Scores:
      type: object
      required: [overall, potential, symmetry, skinQuality, jawline, cheekbones]
      properties:
        overall: { $ref: '#/components/schemas/Score' }
        potential: { $ref: '#/components/schemas/Score' }
        symmetry: { $ref: '#/components/schemas/Score' }
        skinQuality: { $ref: '#/components/schemas/Score' }
        jawline: { $ref: '#/components/schemas/Score' }
        cheekbones: { $ref: '#/components/schemas/Score' }
    Point:
      description: Fractions of the photo's width and height, after EXIF orientation.
      type: object
      required: [x, y]
      properties:
        x: { type: number, format: double, minimum: 0, maximum: 1 }
        y: { type: number, format: double, minimum: 0, maximum: 1 }
    Polyline:
      type: array
      minItems: 2
      items: { $ref: '#/components/schemas/Point' }
    Landmarks:
      description: |
        Left and right are the viewer's, with the face upright. `outline` is a closed loop from the
        estimated hairline. `jawAngle` is cheekbone, jaw point, chin; the other lines have two points.
      type: object
      required:
        [outline, leftPupil, rightPupil, faceLength, foreheadWidth, cheekboneWidth, jawWidth, jawAngle]
      properties:
        outline: { $ref: '#/components/schemas/Polyline' }
        leftPupil: { $ref: '#/components/schemas/Point' }
        rightPupil: { $ref: '#/components/schemas/Point' }
        faceLength: { $ref: '#/components/schemas/Polyline' }
        foreheadWidth: { $ref: '#/components/schemas/Polyline' }
        cheekboneWidth: { $ref: '#/components/schemas/Polyline' }
        jawWidth: { $ref: '#/components/schemas/Polyline' }
        jawAngle: { $ref: '#/components/schemas/Polyline' }
    PhotoWarning:
      type: string
      enum: [slight_turn, open_mouth, smiling, dim_light, soft_focus, no_color, jaw_covered]
    Category:
      type: string
      enum: [hair, glasses, makeup, beard, guide]
    HairTexture:
      type: string
      enum: [straight, wavy, curly, coily]
    HairLength:
      type: string
      enum: [short, medium, long]
    SkinType:
      type: string
      enum: [normal, dry, oily, combination, sensitive]
    StyleExpression:
      type: string
      enum: [masculine, neutral, feminine]
    Recommendation:
      type: object
      required: [id, category, title, reason, rank, shapes, illustrationId, detail, tags]
      properties:
        id: { type: string, description: The catalogue item's identifier; stable across scans. }
        category: { $ref: '#/components/schemas/Category' }
        title: { type: string }
        reason: { type: string, description: Why the item fits this scan. }
        rank: { type: integer, minimum: 1, description: Position within the category. }
        shapes:
          description: Which of `faceShape` and `secondShape` the item suits.
          type: array
          minItems: 1
          items: { $ref: '#/components/schemas/FaceShape' }
        illustrationId: { type: string }
        detail:
          type: array
          minItems: 1
          items: { $ref: '#/components/schemas/DetailSection' }
        tags: { $ref: '#/components/schemas/RecommendationTags' }
    DetailSection:
      type: object
      required: [heading, paragraphs, isOrdered]
      properties:
        heading: { type: string }
        paragraphs: { type: array, minItems: 1, items: { type: string } }
        isOrdered: { type: boolean, description: Whether the paragraphs are numbered steps. }
    RecommendationTags:
      description: An empty list means that the item suits every value.
      type: object
      required: [hairTextures, hairLengths, skinTypes, styleExpression]
      properties:
        hairTextures: { type: array, items: { $ref: '#/components/schemas/HairTexture' } }
        hairLengths: { type: array, items: { $ref: '#/components/schemas/HairLength' } }
        skinTypes: { type: array, items: { $ref: '#/components/schemas/SkinType' } }
        styleExpression: { $ref: '#/components/schemas/StyleExpression' }
    StyleToAvoid:
      type: object
      required: [category, title, reason]
      properties:
        category: { $ref: '#/components/schemas/Category' }
        title: { type: string }
        reason: { type: string }
    CoachRequest:
      type: object
      required: [installId, message, history]
      properties:
        installId: { type: string, format: uuid, description: Must equal `X-Install-Id`. }
        topic: { $ref: '#/components/schemas/CoachTopic' }
        message: { type: string, minLength: 1, maxLength: 1000 }
        resultSummary: { $ref: '#/components/schemas/ResultSummary' }
        history:
          description: Earlier messages, oldest first.
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/CoachHistoryItem' }
    CoachTopic:
      type: string
      enum: [hair, skincare, jawline]
    CoachHistoryItem:
      type: object
      required: [role, text]
      properties:
        role: { $ref: '#/components/schemas/CoachRole' }
        text: { type: string, minLength: 1, maxLength: 1000 }
    CoachRole:
      type: string
      enum: [user, coach]
    ResultSummary:
      type: object
      required: [faceShape, secondShape, confidence, scores]
      properties:
        faceShape: { $ref: '#/components/schemas/FaceShape' }
        secondShape: { $ref: '#/components/schemas/FaceShape' }
        confidence: { type: number, format: double, minimum: 0, maximum: 1 }
        scores: { $ref: '#/components/schemas/VisibleScores' }
    VisibleScores:
      description: Only the scores that this user may see.
      type: object
      properties:
        overall: { $ref: '#/components/schemas/Score' }
        potential: { $ref: '#/components/schemas/Score' }
        symmetry: { $ref: '#/components/schemas/Score' }
        skinQuality: { $ref: '#/components/schemas/Score' }
        jawline: { $ref: '#/components/schemas/Score' }
        cheekbones: { $ref: '#/components/schemas/Score' }
    CoachResponse:
      type: object
      required: [reply, replyKind, followUpQuestions]
      properties:
        reply: { type: string, minLength: 1, maxLength: 1000 }
        replyKind: { $ref: '#/components/schemas/ReplyKind' }
        followUpQuestions: { type: array, maxItems: 3, items: { type: string } }
    ReplyKind:
      type: string
      enum: [answer, no_answer, medical, unsafe, distress]
