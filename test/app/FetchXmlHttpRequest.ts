/** Node has no XMLHttpRequest. This is the part of it that uploads use, over fetch. */
export class FetchXmlHttpRequest {
  upload = {};
  status: number;
  responseText: string;
  onload: () => void;
  onerror: () => void;
  private request: { method: string; url: string };
  private readonly headers = new Headers();
  private readonly controller = new AbortController();

  open(method: string, url: string) {
    this.request = { method, url };
  }

  setRequestHeader(name: string, value: string) {
    this.headers.set(name, value);
  }

  abort() {
    this.controller.abort();
  }

  async send(body: FormData) {
    try {
      const response = await fetch(this.request.url, {
        method: this.request.method,
        headers: this.headers,
        body,
        signal: this.controller.signal,
      });
      this.status = response.status;
      this.responseText = await response.text();
      this.onload();
    } catch {
      this.onerror();
    }
  }
}
