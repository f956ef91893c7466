// A dead worker emits nothing, so the page also asks for the status at this interval.
const WATCH_INTERVAL_MS = 5000;

const progressBar = document.getElementById("import-progress");
const statusText = document.getElementById("import-status");
const socket = window.io({
  path: "/console/socket.io",
  transports: ["websocket"],
});

function showStatus({ state, checkedRowCount, rowCount }) {
  if (state === "queued") {
    statusText.textContent = "Waiting for its turn…";
  } else if (state !== "running") {
    socket.off();
    window.location.reload();
  } else if (checkedRowCount === 0) {
    statusText.textContent = "Reading the file…";
  } else {
    progressBar.value = checkedRowCount / rowCount;
    statusText.textContent = `${checkedRowCount} of ${rowCount} rows checked`;
  }
}

function watchImport() {
  if (socket.connected) {
    socket.emit("watch", progressBar.dataset.importId, showStatus);
  }
}

function showDisconnection() {
  statusText.textContent = socket.active
    ? "The connection was lost. Reconnecting…"
    : "You are signed out. Reload the page to sign in.";
}

socket.on("connect", watchImport);
socket.on("progress", showStatus);
socket.on("connect_error", showDisconnection);
socket.on("disconnect", showDisconnection);
window.setInterval(watchImport, WATCH_INTERVAL_MS);
