import { createSite, readAsset, renderLinks, serveContent, servePage } from './routing';

export const handleDeviceRequest = createSite({
  '/': servePage(
    'Permissions',
    `<p>Answer: <output id="answer">none yet</output></p>
    <nav>
      <button onclick="requestLocation()">Location</button>
      <button onclick="requestMedia({ video: true })">Camera</button>
      <button onclick="requestMedia({ audio: true })">Microphone</button>
      <button onclick="Notification.requestPermission().then(showAnswer)">Notifications</button>
    </nav>
    ${renderLinks({ 'Audio and video': '/media', 'File upload': '/upload' })}
    <script>
      function showAnswer(text) {
        answer.value = text;
      }
      function requestLocation() {
        navigator.geolocation.getCurrentPosition(
          () => showAnswer('granted'),
          (error) => showAnswer(error.code === error.PERMISSION_DENIED ? 'denied' : 'failed'),
        );
      }
      function requestMedia(constraints) {
        navigator.mediaDevices.getUserMedia(constraints).then(
          () => showAnswer('granted'),
          (error) => showAnswer(error.name === 'NotAllowedError' ? 'denied' : 'failed'),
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
