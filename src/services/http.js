/** XMLHttpRequest, because fetch reports no upload progress. Resolves with `{ status, text }`. */
function uploadFile({ url, headers, fields, fileUri, signal, onProgress }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', { uri: fileUri, name: 'photo.jpg', type: 'image/jpeg' });

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(loaded / total);
    request.onload = () =>
      resolve({ status: request.status, text: request.responseText });
    request.onerror = () => reject(new Error(`The upload to ${url} failed`));
    request.ontimeout = request.onerror;
    request.onabort = request.onerror;
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export const http = { fetch: request => fetch(request), uploadFile };
