"""The Flask extensions. create_app binds them to an application."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_login import LoginManager
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy
from flask_uploads import UploadSet
from flask_wtf import CSRFProtect

from wakelore.models.base import Base

csrf = CSRFProtect()
db = SQLAlchemy(metadata=Base.metadata)
lesson_uploads = UploadSet("lessons", extensions=("csv", "xlsx"))
limiter = Limiter(get_remote_address)
login_manager = LoginManager()
mail = Mail()
migrate = Migrate()
socketio = SocketIO()
