// Node has crypto.getRandomValues already.
