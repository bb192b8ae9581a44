"""One module per KIND of `inspect_file`. Each defines `inspect_content(content, options)`."""
