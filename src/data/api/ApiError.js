/** A request that failed. `status` is 0 when the server gave no answer. */
export class ApiError extends Error {
  /** @param {{ status: number, code: string, message: string, fields?: object }} details */
  constructor({ status, code, message, fields }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  static fromAxiosError({ response, message }) {
    if (!response) return new ApiError({ status: 0, code: 'network_unavailable', message });
    // An error without our body comes from a proxy or a captive portal, not from the API.
    if (!response.data?.code) return new ApiError({ status: 502, code: 'bad_gateway', message });
    return new ApiError({ ...response.data, status: response.status });
  }

  /** Whether the same request can succeed later. */
  get isTransient() {
    return [0, 401, 408, 429].includes(this.status) || this.status >= 500;
  }
}
