import { createSite, readAsset, renderLinks, serveContent, servePage } from './routing';

export const handleDeviceRequest = createSite({
  '/': servePage(
    'Permissions',
    `<p>Answer: <output id="answer">none yet</output></p>
    <nav>
      <button onclick="showAnswer(this, requestLocation())">Location</button>
      <button onclick="showAnswer(this, requestMedia({ video: true }))">Camera</button>
      <button onclick="showAnswer(this, requestMedia({ audio: true }))">Microphone</button>
      <button onclick="showAnswer(this, Notification.requestPermission())">Notifications</button>
    </nav>
    ${renderLinks({ 'Audio and video': '/media', 'File upload': '/upload' })}
    <script>
      async function showAnswer(button, result) {
        answer.value = button.textContent + ' ' + (await result);
      }
      function requestLocation() {
        return new Promise((...callbacks) => navigator.geolocation.getCurrentPosition(...callbacks)).then(
          () => 'granted',
          (error) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'failed'),
        );
      }
      function requestMedia(constraints) {
        return navigator.mediaDevices.getUserMedia(constraints).then(
          () => 'granted',
          (error) => (error.name === 'NotAllowedError' ? 'denied' : 'failed'),
        );
      }
    </script>`,
  ),
  '/media': servePage(
    'Audio and video',
    `<video src="/tide.webm" controls loop playsinline></video>
    <audio src="/tide.webm" controls loop></audio>
    <nav>
      <button onclick="document.querySelector('video').play()">Play video</button>
      <button onclick="document.querySelector('audio').play()">Play audio</button>
    </nav>`,
  ),
  '/tide.webm': serveContent('video/webm', readAsset('tide.webm')),
  '/upload': servePage(
    'File upload',
    `<label>Document <input type="file" onchange="showFile(files[0])"></label>
    <p>Received: <output id="answer">nothing yet</output></p>
    <script>
      function showFile(file) {
        answer.value = file ? file.name + ', ' + file.size + ' bytes' : 'nothing';
      }
    </script>`,
  ),
});
