/** Acts as if the user cancels, until `setImage` is called. */
export function createFakeImagePicker() {
  let selectedImage = null;

  return {
    pickImage: async () => selectedImage,

    // Controls
    setImage(file) {
      selectedImage = file;
    },
  };
}

/** Acts as if the user cancels, until `setFiles` is called. */
export function createFakeDocumentPicker() {
  let selectedFiles = [];

  return {
    pickFiles: async () => selectedFiles,

    // Controls
    setFiles(files) {
      selectedFiles = files;
    },
  };
}
