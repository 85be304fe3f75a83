const STATUS_BY_CODE = {
  invalid_json: 400,
  invalid_request: 400,
  not_found: 404,
  body_too_large: 413,
  unsupported_media_type: 415,
  not_a_command: 422,
  install_limit_exceeded: 429,
  address_limit_exceeded: 429,
  internal_error: 500,
  database_unavailable: 503,
} as const

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly status: number

  constructor(
    readonly code: keyof typeof STATUS_BY_CODE,
    message: string
  ) {
    super(message)
    this.status = STATUS_BY_CODE[code]
  }
}
