"""The audio pipeline. It needs the `pipeline` dependency group, so the API never imports it."""
