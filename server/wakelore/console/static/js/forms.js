// Refuses an oversized file before its upload starts. The server applies the same limit.
for (const input of document.querySelectorAll("input[data-max-byte-size]")) {
  input.addEventListener("change", () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxByteSize);
    input.setCustomValidity(isTooLarge ? input.dataset.sizeMessage : "");
    input.reportValidity();
  });
}

// The second click of a double click would repeat the request, and mail a second link.
for (const button of document.querySelectorAll("form button")) {
  button.addEventListener("click", (event) => {
    if (event.detail > 1) {
      event.preventDefault();
    }
  });
}

for (const form of document.querySelectorAll("form[data-confirmation]")) {
  form.addEventListener("submit", (event) => {
    // eslint-disable-next-line no-alert -- The rule is for React Native; this is a web page.
    if (!window.confirm(form.dataset.confirmation)) {
      event.preventDefault();
    }
  });
}
