from flask import Flask

from wakelore.cli.content import content_cli

app = Flask(__name__)
app.cli.add_command(content_cli)
